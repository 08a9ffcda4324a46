import type { advice as english } from '@/lib/i18n/en/advice';

export const advice: typeof english = {
  reason: 'Eingetragen am {{date}}:\n{{symptoms}}',
  monitor: {
    title: 'Weiter beobachten',
    message: 'Holen Sie ärztlichen Rat ein, wenn die Beschwerden anhalten oder zunehmen.',
  },
  doctorVisit: {
    title: 'Lassen Sie das ärztlich ansehen',
    message:
      'Nach einem Zeckenstich kann das ein frühes Zeichen einer Infektion sein. Vereinbaren Sie einen Termin und erwähnen Sie den Stich.',
  },
  doctorPromptly: {
    title: 'Rasch ärztlich abklären',
    message:
      'Erwähnen Sie den Zeckenstich und nehmen Sie das PDF mit. Ist die Praxis geschlossen, wählen Sie die 116\u00a0117.',
  },
  possibleEmergency: {
    warning: 'Das kann ein Notfall sein.',
    doctorTitle: 'Gehen Sie in jedem Fall rasch zum Arzt.',
  },
  earlierRed: {
    title: 'Warnzeichen am {{date}}',
    message:
      'Eine Besserung ist keine Entwarnung: Lassen Sie das ärztlich abklären, falls noch nicht geschehen.',
  },
};
