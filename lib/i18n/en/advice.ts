export const advice = {
  reason: 'Recorded on {{date}}:\n{{symptoms}}',
  monitor: { title: 'Keep an eye on it', message: 'See a doctor if this persists or gets worse.' },
  doctorVisit: {
    title: 'Call a doctor today',
    titleForPerson: '{{name}}: call a doctor today',
    message:
      'This can be an early sign of an infection from a tick. If the practice is closed, call 116\u00a0117.',
  },
  doctorPromptly: {
    title: 'See a doctor promptly',
    titleForPerson: '{{name}}: see a doctor promptly',
    message:
      'Mention any tick bite and take the PDF with you. If the practice is closed, call 116\u00a0117.',
  },
  possibleEmergency: {
    warning: 'This can be an emergency.',
    doctorTitle: 'In any case, see a doctor promptly.',
  },
  doctorSeen: {
    title: 'Doctor seen on {{date}}',
    reason: 'Symptoms on {{date}}:\n{{symptoms}}',
    message:
      'If this gets worse or something new appears, call the practice again or 116\u00a0117.',
  },
  pills: { open: 'Doctor advised', closed: 'Doctor seen' },
  noAllClear:
    'Feeling better is not an all-clear. An infection can pause, and its rash fades even untreated.',
  babyFever: 'A baby under 3 months with a fever needs a doctor at once.',
  emergencySigns: 'When to call 112',
  recordVisit: 'I have seen a doctor',
};
