export const overview = {
  title: 'Symptom overview',
  chooseBite: 'Choose a bite',
  overall: 'Overall',
  absent: 'Not reported',
  scrollHint: 'Swipe for earlier check-ins',
  rashChart: {
    title: 'Rash width',
    threshold:
      '{{diameter}} or more: see a doctor promptly. A smaller rash that grows needs a doctor too.',
  },
  empty: {
    title: 'No check-ins yet',
    message: 'After your first check-in, you can see here how symptoms change over time.',
  },
};
