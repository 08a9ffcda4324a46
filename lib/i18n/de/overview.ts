import type { overview as english } from '@/lib/i18n/en/overview';

export const overview: typeof english = {
  title: 'Symptom\u00adverlauf',
  overall: 'Gesamt',
  temperature: 'Gemessen, °C',
  absent: 'Nicht angegeben',
  scrollHint: 'Für frühere Kontrollen wischen',
  rashChart: {
    title: 'Durchmesser der Rötung in cm',
    threshold:
      'Ab {{diameter}} ärztlich abklären lassen. Auch eine kleinere Rötung, die wächst, sollte untersucht werden.',
  },
  empty: {
    title: 'Noch keine Kontrollen',
    message: 'Nach der ersten Kontrolle sehen Sie hier, wie sich Beschwerden entwickeln.',
  },
};
