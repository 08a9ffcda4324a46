export const settings = {
  subtitle: 'No account. Your journal stays on this phone.',
  journalSection: 'Your journal',
  privacySection: 'Privacy',
  saveFailed: 'The change could not be saved. Check your phone’s free storage and try again.',
  reminders: {
    section: 'Reminders',
    title: 'Check-in reminders',
    subtitle: 'As notifications. The Journal’s banner stays either way.',
    time: 'Time of day',
  },
  notifications: {
    requestable: {
      title: 'Notifications are not on yet',
      message: 'Until you allow them, reminders only appear in the Journal.',
    },
    denied: {
      title: 'Notifications are blocked',
      message: 'Reminders only appear in the Journal until you allow them in the system settings.',
    },
    allow: 'Allow notifications',
  },
  defaultPerson: 'Default person: {{name}}',
  noDefaultPerson: 'Names, default person, vaccination',
  export: { title: 'Export PDF', subtitle: 'A report for your doctor' },
  crashReports: {
    title: 'Crash reports',
    subtitle: 'This version sends nothing, even when this is on',
  },
  counts: {
    personCount_one: 'Person',
    personCount_other: 'People',
    biteCount_one: 'Bite',
    biteCount_other: 'Bites',
    rashCount_one: 'Rash',
    rashCount_other: 'Rashes',
    checkInCount_one: 'Check-in',
    checkInCount_other: 'Check-ins',
    photoCount_one: 'Photo',
    photoCount_other: 'Photos',
  },
  deleteAll: {
    title: 'Delete all data',
    warningTitle: 'This cannot be undone',
    warningMessage:
      'Every bite, check-in, photo, name, reminder and setting is removed from this phone.',
    backupFirst: 'Save a backup first',
    noBackupTitle: 'No backup can be saved first',
    noBackup: {
      readError:
        'Your journal cannot be opened, but it may still be intact. Free up storage and restart your phone before you delete it.',
      newerDatabase: 'A newer version of the app saved your journal. Update Tickmark to keep it.',
    },
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    sharedFiles: 'Backups and PDFs that you saved or sent elsewhere are not deleted.',
    action: 'Delete everything',
    failed: 'Nothing was deleted. Check your phone’s free storage and try again.',
    partial:
      'Your entries were deleted, but some files or notifications may remain. Try again to remove them.',
    doneTitle: 'All data deleted',
    doneMessage: 'Tickmark holds nothing about you or your family any more.',
  },
};
