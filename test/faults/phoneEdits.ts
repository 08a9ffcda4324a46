// Edits through the real services. `choice` is a random integer that selects the values.
import { addHours } from 'date-fns/addHours';
import { ZodError } from 'zod';

import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectPersons } from '@/lib/db/personQueries';
import { selectBitePhotos } from '@/lib/domain/photo';
import { deleteBite } from '@/lib/services/bites';
import { deleteCheckIn } from '@/lib/services/checkIns';
import { updateDoctorVisit } from '@/lib/services/doctorVisits';
import { addAnalysis } from '@/test/support/backupFiles';
import {
  addBite,
  addCheckIn,
  addDoctorVisit,
  addPerson,
  createDraftPhotos,
  editBite,
  loadBites,
} from '@/test/support/journalRecords';
import { editPerson } from '@/test/support/twoPhones';

const NAMES = ['Mia', 'MIA', 'Anna', 'Lena', 'Jonas'];
const SEVERITY_CASES = [{}, { fever: 1 }, { fever: 1, redness: 2 }, { fever: 2 }, { swelling: 1 }];
const DETAIL_CASES = [
  { birthDate: '2020-01-01' },
  { birthDate: '2021-02-02' },
  { birthDate: null },
  { tbeVaccination: 'complete', lastDoseYear: '2025' },
  { tbeVaccination: 'none' },
  { isDefault: true },
];

/** Returns a function that selects one item per call, each with other digits of `choice`. */
function createChooser(choice) {
  let remainder = choice;
  return (items) => {
    const item = items[remainder % items.length];
    remainder = Math.floor(remainder / Math.max(items.length, 1));
    return item;
  };
}

const EDITS = {
  addBite: (device, _, chooseItem) =>
    addBite(device, {
      personName: chooseItem([...NAMES, '']),
      bittenAt: new Date('2027-06-01T12:00'),
      removedAt: null,
    }),
  editNote: (device, bite, chooseItem) =>
    editBite(device, bite.id, { note: chooseItem(['a', 'b', 'c']) }),
  moveBite: (device, bite, chooseItem) =>
    editBite(device, bite.id, { personName: chooseItem([...NAMES, '']) }),
  changeBiteTime: (device, bite, chooseItem) =>
    editBite(device, bite.id, {
      bittenAt: addHours(bite.bittenAt, chooseItem([-30, 30, 50])),
      removedAt: null,
    }),
  addPhotos: (device, bite) =>
    editBite(device, bite.id, {
      photos: [...selectBitePhotos(bite.photos).slice(0, 2), ...createDraftPhotos(device, 4)],
    }),
  addAnalysis: (device, bite) => addAnalysis(device, bite.id),
  deleteBite: (device, bite) => deleteBite(device.context, bite.id),
  addCheckIn: (device, bite, chooseItem) =>
    addCheckIn(device, bite.id, {
      severities: chooseItem(SEVERITY_CASES),
      photos: createDraftPhotos(device, chooseItem([0, 1])),
    }),
  addEarlyCheckIn: (device, bite) =>
    addCheckIn(device, bite.id, { at: addHours(bite.bittenAt, 1) }),
  editCheckIn: (device, bite, chooseItem) => {
    const biteIds = loadBites(device)
      .filter(({ personId }) => personId === bite.personId)
      .map(({ id }) => id);
    return addCheckIn(device, chooseItem(biteIds), {
      groupId: chooseItem(bite.checkIns)?.groupId,
      at: chooseItem([undefined, undefined, addHours(device.now, -3)]),
      severities: chooseItem(SEVERITY_CASES),
      excludedBiteIds: [chooseItem([...biteIds, null])],
      photos: createDraftPhotos(device, chooseItem([0, 3])),
    });
  },
  deleteCheckIn: (device, bite, chooseItem) =>
    deleteCheckIn(device.context, chooseItem(bite.checkIns)?.groupId ?? ''),
  saveVisit: (device, bite, chooseItem) => {
    const visit = chooseItem([...selectDoctorVisits(device.context.database), null]);
    const values = { at: null, note: chooseItem(['a', 'b']) };
    return visit
      ? updateDoctorVisit(device.context, visit.id, values)
      : addDoctorVisit(device, bite.id, values);
  },
  addPerson: (device, _, chooseItem) =>
    addPerson(device, { personName: chooseItem(NAMES), ...chooseItem(DETAIL_CASES) }),
  editDetails: (device, bite, chooseItem) =>
    bite.personName && editPerson(device, bite.personName, chooseItem(DETAIL_CASES)),
  /** Merges two persons when the name is taken. */
  renamePerson: (device, _, chooseItem) => {
    const person = chooseItem(selectPersons(device.context.database));
    return person && editPerson(device, person.name, { personName: chooseItem(NAMES) });
  },
};

export const EDIT_NAMES = Object.keys(EDITS);

/** Adds a bite instead when `biteId` is missing. An edit that its form would refuse changes nothing. */
export async function applyEdit(device, { name, biteId, choice }) {
  const bite = loadBites(device).find(({ id }) => id === biteId);
  try {
    await EDITS[bite ? name : 'addBite'](device, bite, createChooser(choice));
  } catch (error) {
    if (!(error instanceof ZodError)) {
      throw error;
    }
  }
}
