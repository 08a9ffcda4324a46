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
    action: 'Sicherung speichern',
    emptyTitle: 'Noch nichts zu sichern',
    emptyMessage:
      'Ihr Tagebuch enthält keine Stiche. Eine Sicherung von einem anderen Gerät können Sie wiederherstellen.',
    failed:
      'Die Sicherung wurde nicht gespeichert. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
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
    title: 'Wiederherstellen',
    subtitle: 'Stiche aus einer Sicherung',
    heading: 'Tagebuch zurückholen',
    message: 'Wählen Sie Ihre Sicherung aus. Der Dateiname beginnt mit „tickmark-backup“.',
    previewFirst: 'Sie sehen zuerst den Inhalt',
    addsMissing: 'Nur fehlende Stiche kommen hinzu',
    keepsExisting: 'Ihre Einträge bleiben erhalten',
    pick: 'Sicherung auswählen',
    pickAnother: 'Andere Datei auswählen',
  },
  preview: {
    heading: 'Ihre Sicherung',
    nothingMissingTitle: 'Keine neuen Stiche',
    nothingMissing:
      'Alle Stiche aus dieser Sicherung stehen schon in Ihrem Tagebuch. Kontrollen und Fotos dazu werden nicht ergänzt.',
    withSettings: 'Alles wird übernommen, samt Erinnerungen und Standardperson.',
    bitesOnly: 'Ihre jetzigen Einträge und Einstellungen bleiben, wie sie sind.',
    missingBites: 'Kommt hinzu',
    moreBites: 'und {{count}} mehr',
    action_one: '1 Stich wiederherstellen',
    action_other: '{{count}} Stiche wiederherstellen',
    failed:
      'Es wurde nichts wiederhergestellt. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  restored: {
    heading_one: '1 Stich wiederhergestellt',
    heading_other: '{{count}} Stiche wiederhergestellt',
    message: 'Auch Kontrollen, Fotos und Erinnerungen sind wieder da.',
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
    truncated: {
      title: 'Die Datei ist unvollständig',
      message: 'Das Ende fehlt. Kopieren Sie die Datei erneut oder laden Sie sie neu herunter.',
    },
    corrupted: {
      title: 'Die Sicherung ist beschädigt',
      message:
        'Ein Foto oder Eintrag darin fehlt oder wurde verändert. Versuchen Sie eine andere Kopie.',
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
