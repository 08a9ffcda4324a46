import type { journal as english } from '@/lib/i18n/en/journal';

export const journal: typeof english = {
  sinceBite: 'seit dem letzten Stich',
  sinceFound: 'seit dem letzten Zeckenfund',
  noBiteCaption: 'Draußen gewesen?\nNach Zecken absuchen.',
  removeTick: 'Zecke entfernen',
  sections: { watching: 'In Beobachtung', earlier: 'Früher' },
  foundOn: 'Entdeckt am {{date}}',
  empty: {
    title: 'Keine Stiche eingetragen',
    message: 'Zecke entdeckt? Entfernen Sie sie zuerst und tragen Sie den Stich dann mit + ein.',
    restore: 'Sicherung wiederherstellen',
  },
};
