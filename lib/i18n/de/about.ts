import type { about as english } from '@/lib/i18n/en/about';

export const about: typeof english = {
  title: 'Über die App',
  subtitle: 'Hinweise, Datenschutz und Quellen',
  tagline: 'Zeckenstich-Tagebuch',
  version: 'Version {{version}}',
  disclaimer: {
    limits: {
      title: 'Keine Diagnose',
      text: 'Tickmark hält Ihre Beobachtungen fest und gibt allgemeine Hinweise. Ampel und Fotoanalyse können eine Erkrankung weder erkennen noch ausschließen.',
    },
    help: {
      title: 'Bei Beschwerden',
      text: 'Holen Sie ärztlichen Rat ein. Wählen Sie im Notfall die 112.',
    },
  },
  privacy: {
    local: {
      title: 'Nichts wird gesendet',
      text: 'Kein Konto, keine Werbung, kein Tracking. Fotos werden auf diesem Gerät analysiert.',
    },
    cloud: {
      title: 'Nicht im Cloud-Backup',
      text: 'iCloud und Google sichern das Tagebuch nicht. Erstellen Sie vor einem Gerätewechsel eine Sicherung.',
    },
    location: {
      title: 'Standort nur auf Wunsch',
      text: 'Ein Standort wird nur gespeichert, wenn Sie ihn einem Stich hinzufügen. Fotos werden ohne Ortsdaten abgelegt.',
    },
    sharing: {
      title: 'Sie entscheiden, was Sie teilen',
      text: 'PDFs und Sicherungen geben nur Sie selbst weiter. Beide sind unverschlüsselt.',
    },
  },
  sourcesSection: 'Quellen und Lizenzen',
  sources: {
    medical: { title: 'Medizinische Quellen', text: 'Für Erste Hilfe und Hinweise' },
    riskAreas: {
      title: 'FSME-Risikogebiete',
      text: 'Ausgewiesen vom Robert Koch-Institut (RKI), Stand {{year}}',
    },
    boundaries: { title: 'Kreisgrenzen', text: '© GeoBasis-DE / BKG 2017 (Daten verändert)' },
    places: { title: 'Ortsnamen', text: 'BKG und GeoNames (CC BY 4.0)' },
    model: {
      title: 'Fotoanalyse',
      text: 'Inception V3, angepasst mit frei lizenzierten Fotos von Wikimedia Commons, PAD-UFES-20 und Flickr',
    },
  },
  licences: {
    title: 'Lizenzen',
    subtitle: 'Daten, Fotos, Schrift und Software',
    introduction:
      'Tickmark baut auf der frei verfügbaren Arbeit anderer auf. Die Lizenztexte sind auf Englisch.',
    librariesSection: 'Software',
    libraryTitle: 'Lizenz',
    purposes: {
      boundaries: {
        title: 'Kreisgrenzen',
        text: 'Grenzen und Gemeindenamen des Bundesamts für Kartographie und Geodäsie, zu den heutigen Kreisen zusammengefasst und vereinfacht. Die Verordnung GeoNutzV erlaubt die Nutzung mit diesem Quellenvermerk.',
      },
      localities: {
        title: 'Ortsnamen',
        text: 'Die Ortssuche nutzt einen Auszug der Orte in Deutschland, angepasst und ihren Kreisen zugeordnet.',
      },
      model: {
        title: 'Fotoanalyse',
        text: 'Tickmark nutzt eine veränderte Kopie dieses Bildmodells.',
      },
      trainingPhotos: {
        title: 'Trainingsfotos',
        text: 'Die Fotoanalyse hat aus diesen und aus gemeinfreien Fotos gelernt. Keines davon ist Teil der App.',
      },
      font: { title: 'Schrift', text: 'Die Schriftart dieser App.' },
      icons: { title: 'Symbole', text: 'Tickmark enthält diese Symbolsammlung.' },
    },
  },
};
