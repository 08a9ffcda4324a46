import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';

import { getNewBiteValues } from '@/lib/domain/biteFormValues';
import { getCheckInValues } from '@/lib/domain/checkInSchema';
import type { DraftPhoto } from '@/lib/domain/photo';
import { createBite } from '@/lib/services/bites';
import { saveCheckIn } from '@/lib/services/checkIns';
import type { ServiceContext } from '@/lib/services/serviceContext';

import { SAMPLE_BITES, type SampleBite } from './sampleBites';
import { generateSkinPhoto } from './skinPhoto';

async function generatePhotos(takenAt: Date, diameterCm?: number): Promise<DraftPhoto[]> {
  if (diameterCm === undefined) {
    return [];
  }
  const { uri } = await generateSkinPhoto(diameterCm);
  return [{ uri, takenAt: takenAt.toISOString(), inverted: false }];
}

async function seedBite(context: ServiceContext, sample: SampleBite): Promise<void> {
  const bittenAt = set(addDays(context.getCurrentTime(), -sample.daysAgo), {
    hours: 13,
    minutes: 20,
  });
  const removedAt = addHours(bittenAt, sample.attachedHours);
  const biteId = await createBite(
    { ...context, getCurrentTime: () => removedAt },
    {
      ...getNewBiteValues(bittenAt, ''),
      ...sample.values,
      ...sample.texts?.[context.language],
      removedAt,
      photos: await generatePhotos(removedAt, sample.photoDiameterCm),
    },
  );

  for (const { dayOffset, photoDiameterCm, notes, ...values } of sample.checkIns) {
    const at = set(addDays(bittenAt, dayOffset), { hours: 19, minutes: 5 });
    const photos = await generatePhotos(at, photoDiameterCm);
    await saveCheckIn(
      { ...context, getCurrentTime: () => at },
      { biteId },
      { ...getCheckInValues(), ...values, photos, note: notes?.[context.language] ?? '' },
    );
  }
}

/** Replays the sample through the real services, each step at its own time. */
export async function seedSampleJournal(context: ServiceContext): Promise<void> {
  for (const sample of SAMPLE_BITES) {
    await seedBite(context, sample);
  }
}
