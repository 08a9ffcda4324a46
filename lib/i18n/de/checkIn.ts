import type { checkIn as english } from '@/lib/i18n/en/checkIn';

export const checkIn: typeof english = {
  title: 'Kontrolle',
  editTitle: 'Kontrolle bearbeiten',
  position: '{{number}} von {{total}}',
  today: {
    question: 'Wie geht es Ihnen heute?',
    questionForPerson: 'Wie geht es {{name}} heute?',
    noSymptoms: 'Keine Be\u00adschwerden',
  },
  pastDay: {
    question: 'Wie ging es Ihnen an dem Tag?',
    questionForPerson: 'Wie ging es {{name}} an dem Tag?',
    noSymptoms: 'Keine Be\u00adschwerden',
  },
  when: 'Kontrolliert',
  look: {
    figure: 'Ein Körper von vorn und von hinten, mit einer Nummer für jede Stelle',
    title_one: 'Stelle ansehen',
    title_other: 'Jede Stelle ansehen',
    skin_one: 'Ist sie rot oder geschwollen?',
    skin_other: 'Ist eine rot oder geschwollen?',
    feeling: 'Fühlen Sie sich krank?',
    feelingForPerson: 'Fühlt sich {{name}} krank?',
  },
  describeRash: {
    title: 'Rötung beschreiben',
    message: 'Wird sie größer? Wie breit ist sie? Machen Sie auch ein Foto.',
  },
  tapToSave: 'Zum Speichern tippen',
  savesFor: 'Speichert für {{recordCount}}',
  symptomsSelected: 'Entfällt wegen Ihrer Auswahl',
  atTheBite_one: 'Stichstelle',
  atTheBite_other: 'Stichstellen',
  onTheSkin: 'Haut',
  compareRashes: 'Rötung entdeckt?',
  lastTime: 'Zuletzt: {{symptoms}}',
  undescribedRash: 'Rötung noch nicht beschrieben',
  noSkinSymptoms: 'nichts an dieser Stelle',
  photoCount_one: '1 Foto',
  photoCount_other: '{{count}} Fotos',
  leaveOut: 'Diesen Stich auslassen',
  leaveOutRash: 'Diese Rötung auslassen',
  leftOut: 'Ausgelassen. Zum Aufnehmen tippen.',
  leftOutWithInput: 'Ausgelassen: Beschwerden und Fotos dazu entfallen. Zum Aufnehmen tippen.',
  wholeBody: 'Allgemein',
  hints: {
    redness: 'Messen Sie nach. Wächst sie, wählen Sie „Rötung, die größer wird“.',
    expanding_rash: 'Zählt auch an anderen Körperstellen',
    facial_weakness: 'Etwa ein hängender Mundwinkel',
  },
  growth: {
    title: 'Breiter als zuletzt ({{diameter}})',
    message: 'Breitet sie sich aus? Dann wählen Sie unten „Rötung, die größer wird“.',
  },
  severity: 'Stärke: {{symptom}}',
  details: {
    diameter: 'Größter Durchmesser in cm',
    temperature: 'Temperatur in °C',
    text: 'Was ist Ihnen aufgefallen?',
  },
  notMeasured: 'Nicht gemessen',
  notePlaceholder: 'Zum Beispiel: Medikamente',
  noSymptomsQuestion: {
    title: 'Als „Keine Beschwerden“ speichern?',
    message:
      'Sie haben nichts ausgewählt. Tickmark wertet Notizen und Fotos nicht aus. Wählen Sie deshalb aus, was Ihnen aufgefallen ist.',
    confirm: 'Ja, keine Beschwerden',
    cancel: 'Beschwerden auswählen',
  },
  noRashQuestion: {
    title: 'Ist die Rötung verschwunden?',
    message:
      '{{sites}}: Sie haben dafür nichts ausgewählt. Tickmark wertet Notizen und Fotos nicht aus.',
    confirm: 'Ja, sie ist weg',
    cancel: 'Rötung beschreiben',
  },
  saved: 'Kontrolle gespeichert',
  savedForPerson: 'Für {{name}} gespeichert',
  nextPerson: 'Nächste Person',
  delete: {
    action: 'Kontrolle löschen',
    title: 'Diese Kontrolle löschen?',
    message:
      'Beschwerden, Fotos und Notiz werden bei allen Stellen dieser Kontrolle gelöscht. Das lässt sich nicht rückgängig machen.',
    error: 'Die Kontrolle konnte nicht gelöscht werden. Bitte versuchen Sie es erneut.',
  },
};
