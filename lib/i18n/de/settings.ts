import type { settings as english } from '@/lib/i18n/en/settings';

export const settings: typeof english = {
  subtitle: 'Kein Konto. Ihr Tagebuch bleibt auf diesem Gerät.',
  journalSection: 'Ihr Tagebuch',
  privacySection: 'Datenschutz',
  saveFailed:
    'Die Änderung wurde nicht gespeichert. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  reminders: {
    section: 'Kontrollen',
    title: 'Erinne\u00adrungen',
    subtitle: 'Als Mitteilung. Der Hinweis im Tagebuch bleibt immer.',
    time: 'Uhrzeit',
  },
  notifications: {
    requestable: {
      title: 'Mitteilungen sind noch aus',
      message: 'Ohne Mitteilungen sehen Sie Erinnerungen nur im Tagebuch.',
    },
    denied: {
      title: 'Mitteilungen sind blockiert',
      message:
        'Erinnerungen sehen Sie deshalb nur im Tagebuch. In den Systemeinstellungen können Sie das ändern.',
    },
    allow: 'Mitteilungen erlauben',
  },
  defaultPerson: 'Standardperson: {{name}}',
  noDefaultPerson: 'Namen, Standardperson, Impfung',
  export: { title: 'PDF erstellen', subtitle: 'Bericht für die Arztpraxis' },
  crashReports: {
    title: 'Absturz\u00adberichte',
    subtitle: 'Diese Version sendet keine Berichte',
  },
  counts: {
    personCount_one: 'Person',
    personCount_other: 'Personen',
    biteCount_one: 'Stich',
    biteCount_other: 'Stiche',
    rashCount_one: 'Rötung',
    rashCount_other: 'Rötungen',
    checkInCount_one: 'Kontrolle',
    checkInCount_other: 'Kontrollen',
    photoCount_one: 'Foto',
    photoCount_other: 'Fotos',
  },
  deleteAll: {
    title: 'Alle Daten löschen',
    warningTitle: 'Das Löschen ist endgültig',
    warningMessage:
      'Alle Stiche, Kontrollen, Fotos, Namen, Erinnerungen und Einstellungen werden entfernt.',
    backupFirst: 'Vorher Sicherung erstellen',
    noBackupTitle: 'Keine Sicherung möglich',
    noBackup: {
      readError:
        'Ihr Tagebuch lässt sich nicht öffnen, muss aber nicht beschädigt sein. Geben Sie Speicher frei und starten Sie das Gerät neu, bevor Sie es löschen.',
      newerDatabase:
        'Ihr Tagebuch stammt aus einer neueren Version der App. Aktualisieren Sie Tickmark, um es zu behalten.',
    },
    confirmationWord: 'LÖSCHEN',
    confirmationLabel: 'Zum Bestätigen {{word}} eingeben',
    sharedFiles:
      'Sicherungen und PDFs, die Sie anderswo abgelegt oder verschickt haben, bleiben erhalten.',
    action: 'Alles löschen',
    failed: 'Es wurde nichts gelöscht. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
    partial:
      'Ihre Einträge sind gelöscht, aber es können Dateien oder Mitteilungen übrig sein. Versuchen Sie es erneut.',
    doneTitle: 'Alle Daten gelöscht',
    doneMessage: 'Tickmark enthält keine Angaben mehr über Sie oder Ihre Familie.',
  },
};
