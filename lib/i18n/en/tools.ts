export const tools = {
  subtitle: 'Before you go out, and when you are back.',
  risk: {
    title: 'Risk check',
    summary: 'Look up the TBE risk where you are, or for a town or village in Germany.',
    action: 'Check a place',
  },
  camera: {
    title: 'Inspect camera',
    summary: 'Zoom in and invert the colours to spot tiny ticks on the skin.',
    action: 'Open camera',
  },
  analyse: {
    title: 'Analyse',
    summary: 'Get an estimate of whether a photo shows a tick.',
    action: 'Choose a photo',
  },
  privacy: {
    title: 'All tools work offline',
    message: 'Photos and location stay on this phone.',
  },
};
