export const overview = {
  title: 'Symptom overview',
  chooseBite: 'Choose a bite',
  overall: 'Overall',
  absent: 'Not reported',
  rashChart: {
    title: 'Rash width',
    threshold: 'From {{diameter}}: see a doctor promptly',
  },
  empty: {
    title: 'No check-ins yet',
    message: 'After your first check-in, you can see here how symptoms change over time.',
  },
};
