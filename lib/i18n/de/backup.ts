import type { backup as english } from '@/lib/i18n/en/backup';

export const backup: typeof english = {
  save: {
    title: 'Sicherung erstellen',
    subtitle: 'Ihr Tagebuch in einer Datei',
    heading: 'Nehmen Sie Ihr Tagebuch mit',
    message: 'Im Cloud-Backup ist es nicht enthalten.',
    unencryptedTitle: 'Die Datei ist unverschlüsselt',
    unencryptedMessage:
      'Wer sie hat, kann Ihr Tagebuch lesen. Bewahren Sie die Datei sicher auf, nicht nur auf diesem Gerät.',
    toDirectory: 'In Ordner sichern',
    share: 'Teilen',
    saved: 'Sicherung gespeichert und geprüft',
    emptyTitle: 'Noch nichts zu sichern',
    emptyMessage:
      'Ihr Tagebuch ist leer. Eine Sicherung von einem anderen Gerät können Sie wiederherstellen.',
    failed:
      'Die Sicherung wurde nicht gespeichert. Prüfen Sie den freien Speicher oder wählen Sie einen anderen Ort.',
    oversized:
      'Ihr Tagebuch ist zu groß für eine Sicherung. Die Grenze liegt bei {{gigabytes}} GB, für den Text oder ein einzelnes Foto bei {{megabytes}} MB.',
    missingPhotos_one:
      '1 Foto ließ sich auf diesem Gerät nicht lesen. Die Sicherung enthält alles andere.',
    missingPhotos_other:
      '{{count}} Fotos ließen sich auf diesem Gerät nicht lesen. Die Sicherung enthält alles andere.',
  },
  transfer: {
    title: 'Umzug auf ein neues Gerät',
    send: {
      title: 'Datei übertragen',
      text: 'Senden Sie die Sicherung an das neue Gerät oder wählen Sie einen Speicherort, auf den es zugreifen kann.',
    },
    restore: {
      title: 'Dort wiederherstellen',
      text: 'Installieren Sie Tickmark und wählen Sie in den Einstellungen der App „Wiederherstellen“.',
    },
  },
  restore: {
    title: 'Wieder\u00adherstellen',
    subtitle: 'Einträge aus einer Sicherung',
    link: 'Sicherung einlesen',
    heading: 'Tagebuch zurückholen',
    message: 'Wählen Sie Ihre Sicherung aus. Der Dateiname beginnt mit „tickmark-backup“.',
    previewFirst: 'Sie sehen zuerst den Inhalt',
    addsMissing: 'Alles Fehlende kommt hinzu',
    keepsLatest: 'Die letzte Änderung gilt',
    pick: 'Sicherung auswählen',
    pickAnother: 'Andere Datei auswählen',
  },
  preview: {
    heading: 'Das ändert sich',
    nothingNew: 'Nichts Neues enthalten',
    savedAt: 'Sicherung vom\n{{time}}',
    addedBites: 'Neue Stiche',
    withSettings:
      'Auch die Einstellungen für Erinnerungen und die Standardperson werden übernommen.',
    withoutSettings:
      'Ihre Einstellungen bleiben, wie sie sind. Gelöschte Einträge kommen zurück, wenn die Sicherung sie enthält.',
    action: 'Jetzt wiederherstellen',
    failed:
      'Es wurde nichts wiederhergestellt. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  changes: {
    types: { added: 'Neu', updated: 'Aktualisiert', unchanged: 'Unverändert' },
    counts: {
      added: '{{count}}\u00a0neu',
      updated: '{{count}}\u00a0aktualisiert',
      unchanged: '{{count}}\u00a0unverändert',
    },
    records: {
      persons: 'Personen',
      bites: 'Stiche',
      checkIns: 'Kontrollen',
      doctorVisits: 'Arztbesuche',
      photos: 'Fotos',
      analyses: 'Analysen',
    },
    lostImages: {
      title_one: '1 Foto lässt sich nicht wieder\u00adherstellen',
      title_other: '{{count}} Fotos lassen sich nicht wieder\u00adherstellen',
      message_one:
        'Es ist in dieser Datei beschädigt oder fehlt. Eine andere Kopie der Sicherung kann es später ergänzen.',
      message_other:
        'Die Fotos sind in dieser Datei beschädigt oder fehlen. Eine andere Kopie der Sicherung kann sie später ergänzen.',
    },
    earlierTimeBites: {
      title_one: '1 Stich erhält seinen früheren Zeitpunkt',
      title_other: '{{count}} Stiche erhalten ihren früheren Zeitpunkt',
      message_one:
        'Der Zeitpunkt wurde geändert, aber eine Kontrolle liegt vor dem neuen. Bitte prüfen Sie die Zeitangaben.',
      message_other:
        'Die Zeitpunkte wurden geändert, aber Kontrollen liegen vor den neuen. Bitte prüfen Sie die Zeitangaben.',
    },
    more: 'und {{count}} mehr',
  },
  replace: {
    title: 'Das Tagebuch auf diesem Gerät ist nicht richtig lesbar',
    message:
      'Es muss nicht beschädigt sein. Geben Sie zuerst Speicher frei und starten Sie das Gerät neu. Hilft das nicht, kann diese Sicherung es ersetzen.',
    action: 'Tagebuch ersetzen',
    question: 'Tagebuch auf diesem Gerät ersetzen?',
    consequence:
      'Einträge, die nicht lesbar sind und in dieser Sicherung fehlen, gehen samt Fotos endgültig verloren. Schlägt das Ersetzen fehl, bleibt alles, wie es ist.',
    confirm: 'Endgültig ersetzen',
  },
  restored: {
    heading: 'Sicherung übernommen',
    message: 'Das enthält Ihr Tagebuch jetzt.',
  },
  progress: {
    saving: 'Sicherung wird erstellt …',
    checking: 'Datei wird geprüft …',
    restoring: 'Wird wiederhergestellt …',
  },
  unchanged: 'Ihr Tagebuch ist unverändert.',
  fileErrors: {
    foreignFile: {
      title: 'Das ist keine Tickmark-Sicherung',
      message: 'Suchen Sie eine ZIP-Datei, deren Name mit „tickmark-backup“ beginnt.',
    },
    multipleBackups: {
      title: 'Die Datei enthält mehrere Sicherungen',
      message:
        'Wählen Sie eine der Originaldateien oder packen Sie jede Sicherung einzeln. Sie lassen sich nacheinander wiederherstellen.',
    },
    nestedBackup: {
      title: 'Die Sicherung liegt in dieser ZIP-Datei',
      message:
        'Entpacken Sie sie und wählen Sie dann die Datei, deren Name mit „tickmark-backup“ beginnt.',
    },
    truncated: {
      title: 'Die Datei ist unvollständig',
      message: 'Das Ende fehlt. Kopieren Sie die Datei erneut oder laden Sie sie neu herunter.',
    },
    corrupted: {
      title: 'Die Sicherung ist beschädigt',
      message:
        'Die Einträge darin sind nicht lesbar oder wurden verändert. Versuchen Sie eine andere Kopie.',
    },
    newerVersion: {
      title: 'Bitte aktualisieren Sie Tickmark',
      message: 'Diese Sicherung stammt aus einer neueren Version der App.',
    },
    oversized: {
      title: 'Die Datei ist zu groß',
      message:
        'Entpackt umfasst eine Sicherung höchstens {{gigabytes}} GB, der Text oder ein einzelnes Foto höchstens {{megabytes}} MB.',
    },
    unsafePath: {
      title: 'Die Datei ist nicht sicher',
      message:
        'Ein Teil verweist auf einen Ort außerhalb des Fotoordners der Sicherung. Verwenden Sie die Originaldatei.',
    },
    unsupportedZip: {
      title: 'Diese ZIP-Datei ist nicht lesbar',
      message:
        'Sie hat ein Passwort oder ein ungewöhnliches Format. Entpacken Sie sie und packen Sie sie mit den Standardeinstellungen neu.',
    },
    unreadable: {
      title: 'Die Datei lässt sich nicht öffnen',
      message: 'Prüfen Sie, ob sie vollständig geladen ist und Ihr Gerät freien Speicher hat.',
    },
  },
};
