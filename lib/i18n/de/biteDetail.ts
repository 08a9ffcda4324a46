import type { biteDetail as english } from '@/lib/i18n/en/biteDetail';

export const biteDetail: typeof english = {
  title: 'Stich',
  attached: 'Saugdauer',
  method: 'Methode',
  cameOut: 'Entfernt',
  whole: 'Ganz',
  inParts: 'Teilweise',
  checkInCount_one: 'Kontrolle',
  checkInCount_other: 'Kontrollen',
  nextCheckIn: 'Fällig',
  watchEnded: {
    title: 'Die sechs Wochen Beobachtung sind vorbei',
    message: 'Lassen Sie spätere Beschwerden ärztlich abklären und erwähnen Sie jeden Zeckenstich.',
  },
  trend: 'Verlauf',
  plannedCheckIn: 'Kontrolle geplant',
  checkIns: 'Kontrollen',
  timeline: 'Einträge',
  editEntryHint: 'Öffnet diesen Eintrag zum Bearbeiten',
  addCheckIn: 'Neue Kontrolle',
  details: 'Angaben',
  addAnotherTick: 'Weitere Zecke eintragen',
  addAnotherTickHint: 'Person, Zeit und Ort wie hier',
  rash: {
    title: 'Rötung',
    editTitle: 'Rötung bearbeiten',
    delete: {
      action: 'Eintrag löschen',
      title: 'Diesen Eintrag löschen?',
      message:
        'Auch die Kontrollen, Fotos und Erinnerungen dazu werden gelöscht. Das lässt sich nicht rückgängig machen.',
      error: 'Der Eintrag konnte nicht gelöscht werden. Bitte versuchen Sie es erneut.',
    },
  },
  delete: {
    action: 'Stich löschen',
    title: 'Diesen Stich löschen?',
    message:
      'Auch die Kontrollen, Fotos und Erinnerungen dazu werden gelöscht. Das lässt sich nicht rückgängig machen.',
    error: 'Der Stich konnte nicht gelöscht werden. Bitte versuchen Sie es erneut.',
  },
};
