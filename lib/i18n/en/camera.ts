export const camera = {
  title: 'Inspect camera',
  invert: 'Invert',
  torch: 'Torch',
  shutter: 'Take photo',
  zoom: 'Zoom',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  distanceHint: 'Hold about 20\u00a0cm away and zoom in',
  trueColorsHint: 'Photos keep their true colours',
  captureFailed: 'The photo could not be taken. Please try again.',
  permission: {
    title: 'See small ticks more clearly',
    message: 'Tickmark needs your camera to show the skin up close.',
    contrast: 'Inverted colours bring out tiny nymphs',
    zoom: 'Zoom and torch for awkward spots',
    privacy: 'Photos stay on this phone',
    action: 'Continue',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'Tickmark needs the camera to show your skin and take photos of a bite. You can allow it in the system settings.',
    saveFirst: 'Go back and save your entry first. Changing this setting can restart the app.',
  },
  unavailable: {
    title: 'The camera could not start',
    message: 'Another app may be using it. Close that app, then try again.',
  },
  review: {
    title: 'Your photo',
    photo: 'The photo you just took',
    trueColors: 'Shown in its true colours',
    usePhoto: 'Use photo',
    retake: 'Retake',
    analyse: 'Analyse',
  },
  save: {
    action: 'Save to a bite',
    newBiteHint: 'Record a new bite with this photo.',
    failed: 'Could not save. The photo is still here. Check your free storage and try again.',
  },
  biteFull: {
    title: 'This bite already has {{maxCount}} photos',
    message: 'Your photo is still here. Add it to a new check-in to show how the spot is changing.',
    addCheckIn: 'Add to a new check-in',
  },
};
