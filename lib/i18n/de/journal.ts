import type { journal as english } from '@/lib/i18n/en/journal';

export const journal: typeof english = {
  since: {
    found: 'seit dem letzten Zeckenfund',
    bitten: 'seit dem letzten Stich',
    noticed: 'seit die Rötung auffiel',
  },
  noBiteCaption: 'Draußen gewesen?\nNach Zecken absuchen.',
  removeTick: 'Zecke entfernen',
  sections: { watching: 'In Beobachtung', earlier: 'Früher' },
  rashCount_one: '1 Rötung',
  rashCount_other: '{{count}} Rötungen',
  bitesAndRashes: '{{bites}} und {{rashes}}',
  chooseBite: 'Stich auswählen',
  chooseEntry: 'Eintrag auswählen',
  saved: {
    title_one: 'Kontrolle gespeichert',
    title_other: '{{count}} Kontrollen gespeichert',
    next: 'Nächste Kontrolle: {{date}}',
    last: 'Es ist keine weitere Kontrolle geplant. Lassen Sie spätere Beschwerden ärztlich abklären und erwähnen Sie jeden Zeckenstich.',
  },
  empty: {
    title: 'Keine Stiche eingetragen',
    message: 'Zecke entdeckt? Erst entfernen, dann mit + eintragen.',
    restore: 'Sicherung wiederherstellen',
  },
};
