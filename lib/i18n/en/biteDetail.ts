export const biteDetail = {
  title: 'Bite',
  attached: 'Attached',
  method: 'Method',
  cameOut: 'Removed',
  whole: 'Fully',
  inParts: 'Partly',
  checkInCount_one: 'Check-in',
  checkInCount_other: 'Check-ins',
  nextCheckIn: 'Next due',
  watchEnded: {
    title: 'The six weeks of watching are over',
    message: 'If symptoms appear later, see a doctor and mention any tick bite.',
  },
  trend: 'Trend',
  plannedCheckIn: 'Check-in planned',
  checkIns: 'Check-ins',
  timeline: 'Timeline',
  editEntryHint: 'Opens this entry for editing',
  addCheckIn: 'Add check-in',
  details: 'Details',
  addAnotherTick: 'Add another tick',
  addAnotherTickHint: 'Same person, time and place',
  rash: {
    title: 'Rash',
    editTitle: 'Edit rash',
    delete: {
      action: 'Delete rash',
      title: 'Delete this rash?',
      message:
        'Its check-ins and photos are deleted too, and its reminders stop. This cannot be undone.',
      error: 'The entry could not be deleted. Please try again.',
    },
  },
  delete: {
    action: 'Delete bite',
    title: 'Delete this bite?',
    message:
      'Its check-ins and photos are deleted too, and its reminders stop. This cannot be undone.',
    error: 'The bite could not be deleted. Please try again.',
  },
};
