export const states = {
  openFirstAid: 'Open First aid',
  progressHint: 'Stay on this screen until it finishes.',
  readError: {
    title: 'Your journal could not be opened',
    message: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
  },
  newerDatabase: {
    title: 'Please update Tickmark',
    message:
      'A newer version of the app saved this journal. It is unchanged and will open after the update.',
  },
  missingRecord: {
    title: 'This entry no longer exists',
    message: 'It may have been deleted. Everything else is in your journal.',
    action: 'Go to Journal',
  },
  unknownLink: {
    title: 'This link leads nowhere',
    message: 'Tickmark has no such page. Your journal is unchanged.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved entries are not affected.',
  },
};
