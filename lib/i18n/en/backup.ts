export const backup = {
  save: {
    title: 'Save a backup',
    subtitle: 'Your journal in one file',
    heading: 'Take your journal with you',
    message: 'Your phone’s cloud backup leaves it out.',
    unencryptedTitle: 'The file is not encrypted',
    unencryptedMessage:
      'Anyone who has it can read your journal. Keep it somewhere private, and not only on this phone.',
    action: 'Save backup file',
    emptyTitle: 'Nothing to back up yet',
    emptyMessage: 'Your journal has no bites. If you have a backup from another phone, restore it.',
    failed: 'The backup could not be saved. Check your phone’s free storage and try again.',
    oversized:
      'Your journal is too large for a backup. The limit is {{gigabytes}} GB, with {{megabytes}} MB for the text or a single photo.',
    missingPhotos_one: '1 photo could not be read on this phone. The backup holds everything else.',
    missingPhotos_other:
      '{{count}} photos could not be read on this phone. The backup holds everything else.',
  },
  transfer: {
    title: 'Moving to a new phone',
    send: {
      title: 'Send the file across',
      text: 'Save it somewhere that the new phone can open, or share it directly.',
    },
    restore: {
      title: 'Restore it there',
      text: 'Install Tickmark, open its Settings and choose Restore.',
    },
  },
  restore: {
    title: 'Restore',
    subtitle: 'Add the bites from a backup',
    heading: 'Bring your journal back',
    message: 'Choose the file that you saved. Its name starts with “tickmark-backup”.',
    previewFirst: 'Preview it before restoring',
    addsMissing: 'Only missing bites are added',
    keepsExisting: 'Your entries are not overwritten',
    pick: 'Choose backup file',
    pickAnother: 'Choose another file',
  },
  preview: {
    heading: 'Your backup',
    nothingMissingTitle: 'No new bites',
    nothingMissing:
      'Every bite in this backup is already in your journal. Restoring does not add check-ins or photos to existing bites.',
    withSettings: 'All of it will be restored, with your reminder settings and default person.',
    bitesOnly: 'Your current entries and settings stay as they are.',
    missingBites: 'Will be added',
    moreBites: 'and {{count}} more',
    action_one: 'Restore 1 bite',
    action_other: 'Restore {{count}} bites',
    failed: 'Nothing was restored. Check your phone’s free storage and try again.',
  },
  restored: {
    heading_one: '1 bite restored',
    heading_other: '{{count}} bites restored',
    message: 'Check-ins, photos and reminders are back in your journal too.',
  },
  progress: {
    saving: 'Preparing the backup…',
    checking: 'Checking the file…',
    restoring: 'Restoring…',
  },
  unchanged: 'Your journal is unchanged.',
  fileErrors: {
    foreignFile: {
      title: 'This is not a Tickmark backup',
      message: 'Look for a zip file whose name starts with “tickmark-backup”.',
    },
    truncated: {
      title: 'The file is incomplete',
      message: 'Its end is missing. Copy or download it again.',
    },
    corrupted: {
      title: 'The backup is damaged',
      message: 'A photo or an entry in it is missing or has been altered. Try another copy.',
    },
    newerVersion: {
      title: 'Please update Tickmark',
      message: 'A newer version of the app saved this backup.',
    },
    oversized: {
      title: 'The file is too large',
      message:
        'Unpacked, a backup holds at most {{gigabytes}} GB, with {{megabytes}} MB for the text or a single photo.',
    },
    unsafePath: {
      title: 'The file is not safe to restore',
      message: 'Part of it points outside the backup’s photo folder. Use the original file.',
    },
    unsupportedZip: {
      title: 'This kind of zip file cannot be read',
      message:
        'It has a password or an unusual format. Unpack it and zip it again with the standard settings.',
    },
    unreadable: {
      title: 'The file could not be opened',
      message: 'Check that it is fully downloaded and that your phone has free storage.',
    },
  },
};
