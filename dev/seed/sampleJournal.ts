import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { getNewBiteValues } from '@/lib/domain/biteFormValues';
import { resolveBodyLocation } from '@/lib/domain/bodyPin';
import { getPersonValues, NEW_PERSON_KEY } from '@/lib/domain/personSchema';
import type { DraftPhoto } from '@/lib/domain/photo';
import { createBite } from '@/lib/services/bites';
import { createDoctorVisit } from '@/lib/services/doctorVisits';
import { savePerson } from '@/lib/services/persons';
import type { ServiceContext } from '@/lib/services/serviceContext';

import { recordCheckIn } from './recordCheckIn';
import { SAMPLE_PERSONS, type SampleBite, type SamplePerson } from './samplePersons';
import { generateSkinPhoto } from './skinPhoto';

const BITE_TIME = { hours: 13, minutes: 20 };
const CHECK_IN_TIME = { hours: 19, minutes: 5 };
const VISIT_TIME = { hours: 9, minutes: 30 };

async function generatePhotos(takenAt: Date, diameterCm?: number): Promise<DraftPhoto[]> {
  if (diameterCm === undefined) {
    return [];
  }
  const { uri } = await generateSkinPhoto(diameterCm);
  return [{ uri, takenAt: takenAt.toISOString(), inverted: false }];
}

function setClock(context: ServiceContext, now: Date): ServiceContext {
  return { ...context, getCurrentTime: () => now };
}

async function seedBite(
  context: ServiceContext,
  personName: string,
  bittenAt: Date,
  sample: SampleBite,
): Promise<string> {
  const removedAt = addHours(bittenAt, sample.attachedHours ?? 0);
  return createBite(setClock(context, removedAt), {
    ...getNewBiteValues(bittenAt, personName),
    ...resolveBodyLocation(sample.pin.view, sample.pin),
    ...sample.values,
    ...sample.texts?.[context.language],
    timeBasis: sample.attachedHours === undefined ? 'found' : 'bitten',
    removedAt,
    photos: await generatePhotos(removedAt, sample.photoDiameterCm),
  });
}

async function seedPerson(context: ServiceContext, sample: SamplePerson): Promise<void> {
  function getTime(dayOffset: number, timeOfDay: typeof BITE_TIME): Date {
    return set(subDays(context.getCurrentTime(), sample.daysAgo - dayOffset), timeOfDay);
  }

  const personId = savePerson(context, NEW_PERSON_KEY, {
    ...getPersonValues(null, false),
    ...sample.values,
  });
  let lastBiteId = '';
  for (const bite of sample.bites) {
    lastBiteId = await seedBite(context, sample.values.personName, getTime(0, BITE_TIME), bite);
  }
  for (const { dayOffset, photoDiameterCm, notes, ...input } of sample.checkIns) {
    const at = getTime(dayOffset, CHECK_IN_TIME);
    const photos = await generatePhotos(at, photoDiameterCm);
    await recordCheckIn(setClock(context, at), lastBiteId, {
      ...input,
      photos,
      note: notes?.[context.language],
    });
  }
  for (const { dayOffset, notes } of sample.doctorVisits ?? []) {
    createDoctorVisit(context, personId, {
      at: getTime(dayOffset, VISIT_TIME),
      note: notes[context.language],
    });
  }
}

/** Replays the sample through the real services, each step at its own time. */
export async function seedSampleJournal(context: ServiceContext): Promise<void> {
  for (const sample of SAMPLE_PERSONS) {
    await seedPerson(context, sample);
  }
}
