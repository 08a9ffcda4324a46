export const advice = {
  reason: 'Recorded on {{date}}:\n{{symptoms}}',
  monitor: {
    title: 'Keep an eye on it',
    message: 'See a doctor if this persists or gets worse.',
  },
  doctorVisit: {
    title: 'Have a doctor look at this',
    message:
      'After a tick bite, this can be an early sign of infection. Make an appointment and mention the bite.',
  },
  doctorPromptly: {
    title: 'See a doctor promptly',
    message:
      'Mention the tick bite and take the PDF with you. If the practice is closed, call 116\u00a0117.',
  },
  possibleEmergency: {
    warning: 'This can be an emergency.',
    doctorTitle: 'In any case, see a doctor promptly.',
  },
  earlierRed: {
    title: 'Warning signs on {{date}}',
    message: 'Feeling better is not an all-clear: see a doctor about this if you haven’t already.',
  },
};
