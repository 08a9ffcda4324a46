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
    model: {
      title: 'Fotoanalyse',
      text: 'Inception V3, angepasst mit frei lizenzierten Fotos von Wikimedia Commons, PAD-UFES-20 und Flickr',
    },
  },
  licences: {
    title: 'Lizenzen',
    subtitle: 'Schrift, Symbole, Bibliotheken und Fotos',
    introduction:
      'Tickmark baut auf der frei verfügbaren Arbeit anderer auf. Die Links brauchen eine Internetverbindung.',
    readText: 'Lizenztext lesen',
  },
};
