// The journals behind the report's page limits, entered through the real services.
import { addDays } from 'date-fns/addDays';

import { resolveBodyLocation } from '@/lib/domain/bodyPin';
import { addBite, addCheckIn, addDoctorVisit, addPerson } from '@/test/support/journalRecords';

const CHECK_IN_DAYS = [3, 7, 14, 21, 28, 42];
const SEASON_BITE_COUNT = 25;
const SEASON_START = new Date('2026-04-01T18:00');
const DAYS_BETWEEN_BITES = 6;
const RASH_BITE_INDEX = 12;
const RASH_BY_DAY = {
  7: { severities: { redness: 1 }, rashDiameter: '2' },
  14: { severities: { expanding_rash: 2 }, rashDiameter: '7', note: 'A ring, pale in the middle.' },
  21: { severities: { redness: 1 }, rashDiameter: '3' },
};

function addTick(device, personName, bittenAt, pin) {
  return addBite(device, {
    ...resolveBodyLocation(pin.view, pin),
    personName,
    bittenAt,
    removedAt: bittenAt,
    removalMethod: 'tweezers',
    tickIntact: true,
    placeText: 'Hinterzarten',
    location: {
      lat: null,
      lon: null,
      riskDistrictId: '08315',
      riskStatus: 'risk',
      riskDatasetYear: 2026,
    },
  });
}

/** Three bites of one day, with a redness at the last and a fever on day 14. */
export async function addChildJournal(device) {
  const bittenAt = addDays(device.now, -14);
  addPerson(device, { personName: 'Mia', birthDate: '2022-03-03', tbeVaccination: 'none' });
  await addTick(device, 'Mia', bittenAt, { view: 'back', x: -13, y: 36 });
  await addTick(device, 'Mia', bittenAt, { view: 'front', x: -25, y: 92 });
  const biteId = await addTick(device, 'Mia', bittenAt, { view: 'back', x: -17, y: 231 });
  await addCheckIn(device, biteId, { at: addDays(bittenAt, 3) });
  await addCheckIn(device, biteId, { at: addDays(bittenAt, 7), ...RASH_BY_DAY[7] });
  await addCheckIn(device, biteId, {
    severities: { fever: 2, redness: 1 },
    temperature: '38.9',
    rashDiameter: '3',
    note: 'Tired since yesterday. Paracetamol in the morning.',
  });
}

/**
 * 25 bites with a check-in on each reminder day. One bite in the middle of the season gets a rash,
 * which fades. With `isGrouped`, each check-in also covers the other watched bites.
 */
export async function addSeasonJournal(
  device,
  { isGrouped = false, hasVisit = false, defaultSeverities = {} } = {},
) {
  const bites = [];
  for (let index = 0; index < SEASON_BITE_COUNT; index += 1) {
    const bittenAt = addDays(SEASON_START, index * DAYS_BETWEEN_BITES);
    const pin = {
      view: ['front', 'back'][index % 2],
      x: ((index * 37) % 90) - 45,
      y: 20 + ((index * 67) % 280),
    };
    bites.push({ bittenAt, id: await addTick(device, 'Jonas', bittenAt, pin) });
  }
  for (const [index, { id, bittenAt }] of bites.entries()) {
    const otherBiteIds = bites.map((bite) => bite.id).filter((biteId) => biteId !== id);
    for (const day of CHECK_IN_DAYS) {
      await addCheckIn(device, id, {
        severities: defaultSeverities,
        ...(index === RASH_BITE_INDEX && RASH_BY_DAY[day]),
        at: addDays(bittenAt, day),
        excludedBiteIds: isGrouped ? [] : otherBiteIds,
      });
    }
  }
  if (hasVisit) {
    const { id, bittenAt } = bites[RASH_BITE_INDEX];
    addDoctorVisit(device, id, { at: addDays(bittenAt, 15), note: 'Antibiotic for 14 days.' });
  }
}
