import type { reminders as english } from '@/lib/i18n/en/reminders';

export const reminders: typeof english = {
  channelName: 'Erinnerungen an Kontrollen',
  notification: { title: 'Zeit für eine Kontrolle', body: 'Es dauert nur wenige Sekunden.' },
  banner: {
    overdue: 'Kontrolle überfällig',
    today: 'Kontrolle heute fällig',
    upcoming_one: 'Nächste Kontrolle morgen',
    upcoming_other: 'Nächste Kontrolle in {{count}} Tagen',
    action: 'Eintragen',
  },
  prompt: {
    title: 'Gespeichert. Möchten Sie erinnert werden?',
    message: 'Eine Infektion kann sich noch Wochen nach dem Stich zeigen.',
    schedule_one: '1 Erinnerung am {{date}}',
    schedule_other: '{{count}} Erinnerungen bis zum {{date}}',
    privacy: 'Nichts Persönliches auf dem Sperrbildschirm',
    settings: 'Jederzeit abschaltbar',
    accept: 'Erinnerungen einschalten',
  },
};
