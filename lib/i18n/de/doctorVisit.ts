import type { doctorVisit as english } from '@/lib/i18n/en/doctorVisit';

export const doctorVisit: typeof english = {
  title: 'Arztbesuch',
  add: 'Arztbesuch hinzufügen',
  question: 'Wann waren Sie beim Arzt?',
  questionForPerson: 'Wann war {{name}} beim Arzt?',
  effect:
    'Damit ist der Rat zu allen bis dahin einge\u00adtragenen Beschwerden erledigt. Die Erinnerungen laufen weiter.',
  adviceStays: {
    title: 'Der Rat bleibt bestehen',
    message:
      'Dieser Besuch liegt vor der Kontrolle vom {{time}} Uhr. Deren Rat, zum Arzt zu gehen, ist erst mit einem späteren Besuch erledigt.',
  },
  notePlaceholder: 'Zum Beispiel: Diagnose und Medikamente',
  delete: {
    action: 'Arztbesuch löschen',
    title: 'Diesen Arztbesuch löschen?',
    message: 'Die Notiz wird gelöscht, und der damit erledigte Rat erscheint wieder.',
    error: 'Der Arztbesuch konnte nicht gelöscht werden. Bitte versuchen Sie es erneut.',
  },
};
