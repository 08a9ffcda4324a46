import type { BiteFormValues } from '@/lib/domain/biteSchema';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';
import type { Language } from '@/lib/i18n/language';

interface SampleCheckIn extends Partial<CheckInFormValues> {
  dayOffset: number;
  photoDiameterCm?: number;
  notes?: Record<Language, string>;
}

export interface SampleBite {
  daysAgo: number;
  attachedHours: number;
  photoDiameterCm?: number;
  values: Partial<BiteFormValues>;
  texts?: Record<Language, Partial<BiteFormValues>>;
  checkIns: SampleCheckIn[];
}

export const SAMPLE_BITES: SampleBite[] = [
  {
    daysAgo: 74,
    attachedHours: 0,
    values: {
      personName: 'Lena',
      bodySite: 'neck',
      removalMethod: 'loop',
      isBiteTimeUnknown: true,
      tickIntact: true,
    },
    checkIns: [
      { dayOffset: 3 },
      { dayOffset: 8, severities: { fever: 2, headache: 2, stiff_neck: 1 } },
      { dayOffset: 14, severities: { fatigue: 1 } },
      { dayOffset: 28 },
      { dayOffset: 42 },
    ],
  },
  {
    daysAgo: 17,
    attachedHours: 20,
    photoDiameterCm: 0.8,
    values: {
      personName: 'Jonas',
      bodySite: 'leg',
      removalMethod: 'tweezers',
      tickIntact: false,
      location: {
        lat: 48.4044,
        lon: 8.0152,
        riskDistrictId: '08317',
        riskStatus: 'risk',
        riskDatasetYear: 2026,
      },
    },
    texts: {
      en: {
        bodySiteText: 'Left calf',
        placeText: 'Forest trail above Gengenbach',
        note: 'Noticed in the shower the morning after the hike.',
      },
      de: {
        bodySiteText: 'Linke Wade',
        placeText: 'Waldweg oberhalb von Gengenbach',
        note: 'Am Morgen nach der Wanderung beim Duschen bemerkt.',
      },
    },
    checkIns: [
      { dayOffset: 3 },
      { dayOffset: 7, severities: { redness: 1 }, photoDiameterCm: 1.8 },
      {
        dayOffset: 13,
        severities: { expanding_rash: 1, headache: 1 },
        rashDiameter: '3.5',
        photoDiameterCm: 3.5,
      },
      {
        dayOffset: 16,
        severities: { expanding_rash: 2, headache: 2, fatigue: 1 },
        rashDiameter: '6',
        photoDiameterCm: 6,
        notes: {
          en: 'It has grown past the pen line.',
          de: 'Die Rötung ist über die Markierung hinausgewachsen.',
        },
      },
    ],
  },
  {
    daysAgo: 14,
    attachedHours: 3,
    photoDiameterCm: 0.8,
    values: { personName: 'Mia', bodySite: 'knee-back', removalMethod: 'card', tickIntact: true },
    texts: {
      en: { bodySiteText: 'Right', placeText: 'Garden' },
      de: { bodySiteText: 'Rechts', placeText: 'Garten' },
    },
    checkIns: [
      { dayOffset: 3, photoDiameterCm: 1.2 },
      { dayOffset: 7, severities: { redness: 1, swelling: 1 }, photoDiameterCm: 2.2 },
    ],
  },
  {
    daysAgo: 5,
    attachedHours: 2,
    values: { bodySite: 'arm', removalMethod: 'tweezers', tickIntact: true },
    checkIns: [{ dayOffset: 3 }],
  },
];
