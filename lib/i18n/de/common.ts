import type { common as english } from '@/lib/i18n/en/common';

export const common: typeof english = {
  appName: 'Tickmark',
  tabs: {
    journal: 'Tagebuch',
    tools: 'Werkzeuge',
    firstAid: 'Erste Hilfe',
    settings: 'Einstellungen',
  },
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  discard: 'Verwerfen',
  dismiss: 'Ausblenden',
  done: 'Fertig',
  edit: 'Bearbeiten',
  linkError: 'Die Seite ließ sich nicht öffnen. Prüfen Sie, ob dieses Gerät einen Browser hat.',
  loading: 'Wird geladen',
  notNow: 'Jetzt nicht',
  openSystemSettings: 'Systemeinstellungen öffnen',
  retry: 'Erneut versuchen',
  save: 'Speichern',
};
