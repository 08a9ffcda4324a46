import type { advice as english } from '@/lib/i18n/en/advice';

export const advice: typeof english = {
  reason: 'Eingetragen am {{date}}:\n{{symptoms}}',
  monitor: {
    title: 'Weiter beobachten',
    message: 'Holen Sie ärztlichen Rat ein, wenn die Beschwerden anhalten oder zunehmen.',
  },
  doctorVisit: {
    title: 'Heute in der Praxis anrufen',
    titleForPerson: '{{name}}: heute in der Praxis anrufen',
    message:
      'Das kann ein frühes Zeichen einer Infektion durch Zecken sein. Ist die Praxis geschlossen, wählen Sie die 116\u00a0117.',
  },
  doctorPromptly: {
    title: 'Rasch ärztlich abklären',
    titleForPerson: '{{name}}: rasch ärztlich abklären',
    message:
      'Erwähnen Sie jeden Zeckenstich und nehmen Sie das PDF mit. Ist die Praxis geschlossen, wählen Sie die 116\u00a0117.',
  },
  possibleEmergency: {
    warning: 'Das kann ein Notfall sein.',
    doctorTitle: 'Gehen Sie in jedem Fall rasch zum Arzt.',
  },
  doctorSeen: {
    title: 'Arztbesuch am {{date}}',
    reason: 'Beschwerden am {{date}}:\n{{symptoms}}',
    message:
      'Wird es schlimmer oder kommt etwas Neues dazu, rufen Sie erneut die Praxis oder die 116\u00a0117 an.',
  },
  pills: { open: 'Arztbesuch ratsam', closed: 'Beim Arzt gewesen' },
  noAllClear:
    'Eine Besserung ist keine Entwarnung. Eine Infektion kann pausieren, und ihre Rötung verblasst auch unbehandelt.',
  babyFever: 'Ein Baby unter 3 Monaten muss mit Fieber sofort zum Arzt.',
  emergencySigns: 'Wann 112 rufen?',
  recordVisit: 'Arztbesuch eintragen',
};
