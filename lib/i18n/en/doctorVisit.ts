export const doctorVisit = {
  title: 'Doctor’s visit',
  add: 'Add a doctor’s visit',
  question: 'When did you see a doctor?',
  questionForPerson: 'When did {{name}} see a doctor?',
  effect: 'This closes the advice for symptoms recorded up to that time. Reminders continue.',
  adviceStays: {
    title: 'The advice stays open',
    message:
      'This visit is before the check-in of {{time}}. Only a later visit closes its advice to see a doctor.',
  },
  notePlaceholder: 'For example: diagnosis and medicine',
  delete: {
    action: 'Delete visit',
    title: 'Delete this visit?',
    message: 'Its note is deleted, and the advice that it closed appears again.',
    error: 'The visit could not be deleted. Please try again.',
  },
};
