import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { insertRows } from '@/lib/db/insertRows';
import { biteTable, checkInTable, symptomEntryTable } from '@/lib/db/schema';
import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { resolveBodyLocation } from '@/lib/domain/bodyPin';
import {
  BODY_VIEWS,
  REMOVAL_METHODS,
  type Bite,
  type CheckIn,
  type Symptom,
  type SymptomEntry,
} from '@/lib/domain/entities';
import { computeLevel } from '@/lib/domain/level';
import { recordTime } from '@/lib/domain/recordedTime';
import { updateActiveBites, updateDerivedRows } from '@/lib/services/derivedRows';
import { resolvePersonId } from '@/lib/services/persons';
import type { ServiceContext } from '@/lib/services/serviceContext';

const CHECK_IN_COUNT = 6;
const PERSON_NAMES = ['Mia', 'Jonas', 'Lena', ''];
const NO_DETAILS = { rashDiameterCm: null, temperatureCelsius: null, otherText: null };
const SYMPTOM_SETS: Symptom[][] = [
  [],
  [{ ...NO_DETAILS, code: 'redness', severity: 1 }],
  [],
  [
    { ...NO_DETAILS, code: 'fever', severity: 2 },
    { ...NO_DETAILS, code: 'headache', severity: 1 },
  ],
  [],
  [],
  [{ ...NO_DETAILS, code: 'swelling', severity: 2 }],
];

interface BiteRows extends Bite {
  checkIns: (CheckIn & { symptoms: SymptomEntry[] })[];
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function buildBiteRows(
  { createId, getCurrentTime }: ServiceContext,
  biteIndex: number,
  personId: string | null,
): BiteRows {
  const biteId = createId();
  const { at: bittenAt, atOffset: bittenAtOffset } = recordTime(
    subDays(getCurrentTime(), CHECK_IN_COUNT + biteIndex),
  );
  const checkIns = Array.from({ length: CHECK_IN_COUNT }, (_, checkInIndex) => {
    const id = createId();
    const symptoms = getCyclicItem(SYMPTOM_SETS, biteIndex + checkInIndex).map((symptom) => ({
      ...symptom,
      id: createId(),
      checkInId: id,
    }));
    const time = recordTime(addDays(bittenAt, checkInIndex + 1));
    return {
      id,
      biteId,
      groupId: id,
      ...time,
      updatedAt: time.at,
      level: computeLevel(symptoms),
      note: '',
      fromReminder: false,
      symptoms,
    };
  });
  return {
    ...UNKNOWN_LOCATION,
    id: biteId,
    personId,
    bittenAt,
    bittenAtOffset,
    timeBasis: 'found',
    removedAt: bittenAt,
    removedAtOffset: bittenAtOffset,
    ...resolveBodyLocation(getCyclicItem(BODY_VIEWS, Math.floor(biteIndex / PERSON_NAMES.length)), {
      x: ((biteIndex * 37) % 90) - 45,
      y: 20 + ((biteIndex * 19) % 280),
    }),
    bodySiteText: null,
    removalMethod: getCyclicItem(REMOVAL_METHODS, biteIndex),
    tickIntact: true,
    placeText: null,
    note: '',
    currentLevel: checkIns.at(-1)?.level ?? 'green',
    createdAt: bittenAt,
    updatedAt: bittenAt,
    checkIns,
  };
}

/** Inserts one bite per past day, each with six check-ins and six reminders. */
export function seedLargeJournal(
  context: ServiceContext,
  biteCount: number,
  personNames = PERSON_NAMES,
): void {
  const { database } = context;
  database.transaction(() => {
    const personIds = personNames.map((name) => resolvePersonId(context, name));
    const bites = Array.from({ length: biteCount }, (_, index) =>
      buildBiteRows(context, index, getCyclicItem(personIds, index)),
    );
    const checkIns = bites.flatMap((bite) => bite.checkIns);
    insertRows(database, biteTable, bites);
    insertRows(database, checkInTable, checkIns);
    insertRows(
      database,
      symptomEntryTable,
      checkIns.flatMap((checkIn) => checkIn.symptoms),
    );
    // Planned from a time before every bite, so that past offsets get their rows too.
    updateDerivedRows(
      { ...context, getCurrentTime: () => new Date(0) },
      bites.map(({ id }) => id),
    );
    updateActiveBites(context);
  });
}
