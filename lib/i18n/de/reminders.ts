import type { reminders as english } from '@/lib/i18n/en/reminders';

export const reminders: typeof english = {
  channelName: 'Erinnerungen an Kontrollen',
  notification: { title: 'Zeit für eine Kontrolle', body: 'Es dauert nur wenige Sekunden.' },
  banner: {
    overdue: 'Kontrolle überfällig',
    today: 'Kontrolle heute fällig',
    upcoming_one: 'Nächste Kontrolle morgen',
    upcoming_other: 'Nächste Kontrolle in {{count}} Tagen',
    moreDue: '{{count}} weitere fällig',
    action: 'Eintragen',
  },
  prompt: {
    title: 'Möchten Sie erinnert werden?',
    message: 'Eine Infektion kann sich noch Wochen nach dem Stich zeigen.',
    schedule: 'Sechsmal in sechs Wochen',
    privacy: 'Nichts Persönliches auf dem Sperrbildschirm',
    settings: 'Jederzeit abschaltbar',
    accept: 'Erinnerungen einschalten',
  },
};
