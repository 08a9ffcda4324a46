import type { states as english } from '@/lib/i18n/en/states';

export const states: typeof english = {
  openFirstAid: 'Erste Hilfe öffnen',
  progressHint: 'Bitte bleiben Sie so lange auf dieser Seite.',
  readError: {
    title: 'Das Tagebuch lässt sich nicht öffnen',
    message:
      'Es wurde nichts gelöscht. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  newerDatabase: {
    title: 'Bitte aktualisieren Sie Tickmark',
    message:
      'Dieses Tagebuch stammt aus einer neueren Version der App. Es bleibt unverändert und öffnet sich nach dem Update.',
  },
  missingRecord: {
    title: 'Diesen Eintrag gibt es nicht mehr',
    message: 'Vielleicht wurde er gelöscht. Alles andere finden Sie im Tagebuch.',
    action: 'Zum Tagebuch',
  },
  unknownLink: {
    title: 'Dieser Link führt ins Leere',
    message: 'Diese Seite gibt es in Tickmark nicht. Ihr Tagebuch ist unverändert.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Seite lässt sich nicht anzeigen. Ihre gespeicherten Einträge sind nicht betroffen.',
  },
};
