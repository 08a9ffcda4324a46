import type { checkIn as english } from '@/lib/i18n/en/checkIn';

export const checkIn: typeof english = {
  title: 'Kontrolle',
  editTitle: 'Kontrolle bearbeiten',
  question: 'Wie geht es Ihnen heute?',
  questionForPerson: 'Wie geht es {{name}} heute?',
  questionForPastDay: 'Gab es Beschwerden?',
  when: 'Kontrolliert',
  noSymptomsToday: 'Keine Beschwerden',
  noSymptomsThatDay: 'Keine Beschwerden',
  noSymptomsHint: 'Zum Speichern tippen',
  symptomsSelected: 'Entfällt wegen Ihrer Auswahl',
  atTheBite: 'An der Stichstelle',
  wholeBody: 'Allgemein',
  hints: {
    redness: 'Wächst sie oder erreicht sie 5\u00a0cm, wählen Sie „Rötung, die größer wird“.',
    expanding_rash: 'Zählt auch an anderen Körperstellen',
    facial_weakness: 'Etwa ein hängender Mundwinkel',
  },
  severity: 'Stärke: {{symptom}}',
  rashDiameter: 'Größter Durchmesser in cm',
  rashDiameterPlaceholder: 'Nicht gemessen',
  otherText: 'Was ist Ihnen aufgefallen?',
  notePlaceholder: 'Zum Beispiel: gemessene Temperatur',
  delete: {
    action: 'Kontrolle löschen',
    title: 'Diese Kontrolle löschen?',
    message:
      'Beschwerden, Fotos und Notiz dazu werden gelöscht. Das lässt sich nicht rückgängig machen.',
    error: 'Die Kontrolle konnte nicht gelöscht werden. Bitte versuchen Sie es erneut.',
  },
};
