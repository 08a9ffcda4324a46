export const overview = {
  title: 'Symptom overview',
  overall: 'Overall',
  temperature: 'Measured, °C',
  absent: 'Not reported',
  scrollHint: 'Swipe for earlier check-ins',
  rashChart: {
    title: 'Rash width, in cm',
    threshold: 'From {{diameter}}, see a doctor. A smaller rash that grows needs one too.',
  },
  empty: {
    title: 'No check-ins yet',
    message: 'After your first check-in, you can see here how symptoms change over time.',
  },
};
