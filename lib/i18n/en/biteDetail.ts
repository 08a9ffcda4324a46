export const biteDetail = {
  title: 'Bite',
  attached: 'Attached',
  cameOut: 'Came out',
  whole: 'Whole',
  inParts: 'In parts',
  unknown: 'Unknown',
  trend: 'Trend',
  plannedCheckIn: 'Check-in planned',
  checkIns: 'Check-ins',
  editCheckInHint: 'Opens this check-in for editing',
  addCheckIn: 'Add check-in',
  details: 'Details',
  addAnotherTick: 'Add another tick',
  addAnotherTickHint: 'Same person, time and place',
  delete: {
    action: 'Delete bite',
    title: 'Delete this bite?',
    message:
      'Its check-ins and photos are deleted too, and its reminders stop. This cannot be undone.',
    error: 'The bite could not be deleted. Please try again.',
  },
};
