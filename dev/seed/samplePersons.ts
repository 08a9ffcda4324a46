import type { BiteFormValues } from '@/lib/domain/biteSchema';
import type { BodyPin } from '@/lib/domain/entities';
import type { PersonFormValues } from '@/lib/domain/personSchema';
import type { Language } from '@/lib/i18n/language';

import type { CheckInInput } from './recordCheckIn';

export interface SampleBite {
  pin: BodyPin;
  /** Absent when only the time of finding is known. */
  attachedHours?: number;
  photoDiameterCm?: number;
  values: Partial<BiteFormValues>;
  texts?: Record<Language, Partial<BiteFormValues>>;
}

/** Its skin symptoms and photo belong to the person's last bite. */
interface SampleCheckIn extends CheckInInput {
  dayOffset: number;
  photoDiameterCm?: number;
  notes?: Record<Language, string>;
}

export interface SamplePerson {
  values: Partial<PersonFormValues> & { personName: string };
  /** Of all the person's bites. */
  daysAgo: number;
  bites: SampleBite[];
  checkIns: SampleCheckIn[];
  doctorVisits?: { dayOffset: number; notes: Record<Language, string> }[];
}

const IN_HINTERZARTEN: Partial<BiteFormValues> = {
  placeText: 'Hinterzarten',
  location: {
    lat: null,
    lon: null,
    riskDistrictId: '08315',
    riskStatus: 'risk',
    riskDatasetYear: 2026,
  },
};

export const SAMPLE_PERSONS: SamplePerson[] = [
  {
    values: { personName: 'Mia', birthDate: '2020-03-03', tbeVaccination: 'none' },
    daysAgo: 14,
    bites: [
      {
        pin: { view: 'back', x: -13, y: 36 },
        values: { ...IN_HINTERZARTEN, removalMethod: 'tweezers', tickIntact: true },
      },
      {
        pin: { view: 'front', x: -25, y: 92 },
        values: { ...IN_HINTERZARTEN, removalMethod: 'tweezers', tickIntact: true },
      },
      {
        pin: { view: 'back', x: -17, y: 231 },
        photoDiameterCm: 0.8,
        values: { ...IN_HINTERZARTEN, removalMethod: 'card', tickIntact: false },
      },
    ],
    checkIns: [
      { dayOffset: 3, photoDiameterCm: 0.8 },
      { dayOffset: 7, severities: { redness: 1 }, rashDiameter: '2', photoDiameterCm: 2 },
    ],
  },
  {
    values: { personName: 'Anna' },
    daysAgo: 7,
    bites: [
      {
        pin: { view: 'front', x: -48, y: 136 },
        values: { removalMethod: 'tweezers', tickIntact: true },
      },
    ],
    checkIns: [{ dayOffset: 3 }],
  },
  {
    values: { personName: 'Jonas', tbeVaccination: 'complete', lastDoseYear: '2024' },
    daysAgo: 17,
    bites: [
      {
        pin: { view: 'back', x: -18, y: 262 },
        attachedHours: 20,
        photoDiameterCm: 0.8,
        values: {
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
            bodySiteText: 'Calf',
            placeText: 'Forest trail above Gengenbach',
            note: 'Noticed in the shower the morning after the hike.',
          },
          de: {
            bodySiteText: 'Wade',
            placeText: 'Waldweg oberhalb von Gengenbach',
            note: 'Am Morgen nach der Wanderung beim Duschen bemerkt.',
          },
        },
      },
    ],
    checkIns: [
      { dayOffset: 3 },
      { dayOffset: 7, severities: { redness: 1 }, rashDiameter: '2', photoDiameterCm: 1.8 },
      {
        dayOffset: 13,
        severities: { expanding_rash: 1, headache: 1 },
        rashDiameter: '3.5',
        photoDiameterCm: 3.5,
      },
      {
        dayOffset: 16,
        severities: { expanding_rash: 2, headache: 2 },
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
    values: { personName: 'Lena' },
    daysAgo: 74,
    bites: [
      { pin: { view: 'back', x: 0, y: 58 }, values: { removalMethod: 'loop', tickIntact: true } },
    ],
    checkIns: [
      { dayOffset: 3 },
      { dayOffset: 8, severities: { fever: 2, headache: 2 }, temperature: '38.9' },
      { dayOffset: 14, severities: { fatigue: 1 } },
      { dayOffset: 28 },
      { dayOffset: 42 },
    ],
    doctorVisits: [{ dayOffset: 9, notes: { en: 'Blood sample taken.', de: 'Blut abgenommen.' } }],
  },
];
