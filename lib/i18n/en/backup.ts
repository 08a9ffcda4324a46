export const backup = {
  save: {
    title: 'Save a backup',
    subtitle: 'Your journal in one file',
    heading: 'Take your journal with you',
    message: 'Your phone’s cloud backup leaves it out.',
    unencryptedTitle: 'The file is not encrypted',
    unencryptedMessage:
      'Anyone who has it can read your journal. Keep it somewhere private, and not only on this phone.',
    toDirectory: 'Save to a folder',
    share: 'Share',
    saved: 'Backup saved and checked',
    emptyTitle: 'Nothing to back up yet',
    emptyMessage: 'Your journal is empty. If you have a backup from another phone, restore it.',
    failed: 'The backup could not be saved. Check the free storage, or try another place.',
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
    subtitle: 'Entries from a backup file',
    link: 'Restore a backup',
    heading: 'Bring your journal back',
    message: 'Choose the file that you saved. Its name starts with “tickmark-backup”.',
    previewFirst: 'Preview it before restoring',
    addsMissing: 'Everything missing is added',
    keepsLatest: 'Each entry keeps its latest edit',
    pick: 'Choose backup file',
    pickAnother: 'Choose another file',
  },
  preview: {
    heading: 'Ready to restore',
    nothingNew: 'Nothing new to restore',
    savedAt: 'Backup of\n{{time}}',
    addedBites: 'Bites that will be added',
    withSettings: 'Your reminder settings and default person are restored too.',
    withoutSettings:
      'Your settings stay as they are. Entries that you deleted come back if the backup has them.',
    action: 'Restore now',
    failed: 'Nothing was restored. Check your phone’s free storage and try again.',
  },
  changes: {
    types: { added: 'Added', updated: 'Updated', unchanged: 'Unchanged' },
    counts: {
      added: '{{count}}\u00a0added',
      updated: '{{count}}\u00a0updated',
      unchanged: '{{count}}\u00a0unchanged',
    },
    records: {
      persons: 'People',
      bites: 'Bites',
      checkIns: 'Check-ins',
      doctorVisits: 'Doctor’s visits',
      photos: 'Photos',
      analyses: 'Analyses',
    },
    lostImages: {
      title_one: '1 photo cannot be restored',
      title_other: '{{count}} photos cannot be restored',
      message_one:
        'It is damaged or missing in this file. Another copy of the backup can add it later.',
      message_other:
        'They are damaged or missing in this file. Another copy of the backup can add them later.',
    },
    earlierTimeBites: {
      title_one: '1 bite gets its earlier time',
      title_other: '{{count}} bites get their earlier time',
      message_one:
        'Its time was changed, but a check-in lies before the new one. Please check its times.',
      message_other:
        'Their times were changed, but check-ins lie before the new ones. Please check their times.',
    },
    more: 'and {{count}} more',
  },
  replace: {
    title: 'The journal on this phone cannot be read properly',
    message:
      'It may still be intact. Free up storage and restart your phone first. If that does not help, this backup can replace it.',
    action: 'Replace journal',
    question: 'Replace the journal on this phone?',
    consequence:
      'Entries that cannot be read and are not in this backup are lost for good, with their photos. If the restore fails, everything stays as it is.',
    confirm: 'Replace for good',
  },
  restored: {
    heading: 'Backup restored',
    message: 'This is what your journal holds now.',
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
    multipleBackups: {
      title: 'This zip holds several backups',
      message:
        'Choose one of the original files, or zip each backup on its own. You can restore them one after the other.',
    },
    nestedBackup: {
      title: 'The backup is inside this zip',
      message: 'Unpack it, then choose the file whose name starts with “tickmark-backup”.',
    },
    truncated: {
      title: 'The file is incomplete',
      message: 'Its end is missing. Copy or download it again.',
    },
    corrupted: {
      title: 'The backup is damaged',
      message: 'Its entries cannot be read or have been altered. Try another copy.',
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
