export const journal = {
  sinceBite: 'since the latest bite',
  sinceFound: 'since the latest tick was found',
  noBiteCaption: 'Been outdoors?\nCheck for ticks.',
  removeTick: 'Remove a tick',
  sections: { watching: 'Watching', earlier: 'Earlier' },
  foundOn: 'Found {{date}}',
  empty: {
    title: 'No bites recorded',
    message: 'Found a tick? Remove it first, then record the bite with the + button.',
    restore: 'Restore a backup',
  },
};
