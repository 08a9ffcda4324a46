import type { firstAid as english } from '@/lib/i18n/en/firstAid';

export const firstAid: typeof english = {
  call: {
    outOfHours: {
      label: '116 117 anrufen',
      error:
        'Der Anruf wurde nicht gestartet. Kann dieses Gerät nicht telefonieren, wählen Sie die 116 117 auf einem anderen Telefon.',
    },
    emergency: {
      label: 'Notruf 112',
      error:
        'Der Anruf wurde nicht gestartet. Kann dieses Gerät nicht telefonieren, wählen Sie die 112 auf einem anderen Telefon.',
    },
  },
  emergency: {
    title: 'Wählen Sie die 112 bei:',
    signs: [
      'starken Kopfschmerzen, steifem Nacken oder Schmerzen durch Licht',
      'Verwirrtheit, Krampfanfall oder Ohnmacht',
      'hängendem Mundwinkel, undeutlicher Sprache oder neuer Lähmung',
      'Brustschmerzen, starker Atemnot oder schwerer allergischer Reaktion',
    ],
  },
};
