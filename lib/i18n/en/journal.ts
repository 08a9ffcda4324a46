export const journal = {
  since: {
    found: 'since the latest tick was found',
    bitten: 'since the latest bite',
    noticed: 'since the rash was noticed',
  },
  noBiteCaption: 'Been outdoors?\nCheck for ticks.',
  removeTick: 'Remove a tick',
  sections: { watching: 'Watching', earlier: 'Earlier' },
  rashCount_one: '1 rash',
  rashCount_other: '{{count}} rashes',
  bitesAndRashes: '{{bites}} and {{rashes}}',
  chooseBite: 'Choose a bite',
  chooseEntry: 'Choose an entry',
  saved: {
    title_one: 'Check-in saved',
    title_other: '{{count}} check-ins saved',
    next: 'Next check-in: {{date}}',
    last: 'No further check-in is planned. If symptoms appear later, see a doctor and mention any tick bite.',
  },
  empty: {
    title: 'No bites recorded',
    message: 'Found a tick? Remove it first, then record the bite with the + button.',
    restore: 'Restore a backup',
  },
};
