// Each command runs the real services on `device` and returns the model that should result.
// `choice` is a random integer that selects the command's target and values.
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

import { deleteBite } from '@/lib/services/bites';
import { deleteCheckIn } from '@/lib/services/checkIns';
import { updateSettings } from '@/lib/services/settings';
import { restoreBytes } from '@/test/support/backupFiles';
import { addBite, addCheckIn, createDraftPhoto, editBite } from '@/test/support/journalRecords';
import { setTimeZone } from '@/test/support/setTimeZone';
import { launchServices } from '@/test/support/testDevice';

const SYMPTOM_CASES = [
  { level: 'green', severities: {} },
  { level: 'yellow', severities: { headache: 2 } },
  { level: 'red', severities: { fever: 2, fatigue: 1 } },
];

function chooseItem(items, choice) {
  return items[choice % items.length];
}

function createPhotos(device, choice) {
  const photoContents = ['first', 'second'].slice(choice % 3).map((name) => `${name} ${choice}`);
  return {
    photoContents,
    photos: photoContents.map((content) => createDraftPhoto(device, { content })),
  };
}

function replaceBite(model, bite) {
  return { ...model, bites: model.bites.map((other) => (other.id === bite.id ? bite : other)) };
}

function describeBiteTime(bittenAt) {
  return { bittenAt, biteDate: lightFormat(bittenAt, 'yyyy-MM-dd') };
}

async function runCreateBite(device, model, choice) {
  const { photos, photoContents } = createPhotos(device, choice);
  const values = {
    note: `note ${choice}`,
    personName: chooseItem(['Mia', 'Mia', ''], choice),
    ...describeBiteTime(subDays(device.now, choice % 20)),
  };
  const id = await addBite(device, { ...values, photos });
  return { ...model, bites: [...model.bites, { ...values, id, photoContents, checkIns: [] }] };
}

async function runEditBite(device, model, choice, bite) {
  const { photos, photoContents } = createPhotos(device, choice);
  const note = `edited ${choice}`;
  await editBite(device, bite.id, { note, photos });
  return replaceBite(model, { ...bite, note, photoContents });
}

async function runChangeBiteDate(device, model, choice, bite) {
  const values = describeBiteTime(subDays(bite.bittenAt, 1 + (choice % 4)));
  await editBite(device, bite.id, values);
  return replaceBite(model, { ...bite, ...values });
}

function updateCheckIns(model, getCheckIns) {
  return { ...model, bites: model.bites.map((bite) => ({ ...bite, checkIns: getCheckIns(bite) })) };
}

/** Covers the person's bites of the previous five weeks, and leaves their other bites out. */
async function runSaveCheckIn(device, model, choice, sourceBite) {
  const { photos, photoContents } = createPhotos(device, choice);
  const { level, severities } = chooseItem(SYMPTOM_CASES, choice % 7);
  const minutesSinceBite = (device.now - sourceBite.bittenAt) / 60_000;
  const at = new Date(device.now - (choice % (minutesSinceBite + 1)) * 60_000);
  const excludedBiteIds = model.bites
    .filter((bite) => bite !== sourceBite)
    .filter(
      ({ personName, bittenAt }) =>
        personName !== sourceBite.personName || bittenAt > at || bittenAt < subDays(at, 35),
    )
    .map(({ id }) => id);
  const groupId = await addCheckIn(device, sourceBite.id, {
    at,
    severities,
    photos,
    excludedBiteIds,
  });
  return updateCheckIns(model, (bite) =>
    excludedBiteIds.includes(bite.id)
      ? bite.checkIns
      : [
          ...bite.checkIns,
          { groupId, at, level, photoContents: bite === sourceBite ? photoContents : [] },
        ],
  );
}

async function runEditCheckIn(device, model, choice, sourceBite) {
  if (sourceBite.checkIns.length === 0 || sourceBite.checkIns.at(-1).at > device.now) {
    return runSaveCheckIn(device, model, choice, sourceBite);
  }
  const { groupId } = sourceBite.checkIns.at(-1);
  const { photos, photoContents } = createPhotos(device, choice);
  const { level, severities } = chooseItem(SYMPTOM_CASES, choice % 7);
  await addCheckIn(device, sourceBite.id, { groupId, severities, photos });
  return updateCheckIns(model, (bite) =>
    bite.checkIns.map((checkIn) =>
      checkIn.groupId === groupId
        ? { ...checkIn, level, ...(bite === sourceBite && { photoContents }) }
        : checkIn,
    ),
  );
}

async function runDeleteCheckIn(device, model, choice, bite) {
  if (bite.checkIns.length === 0) {
    return runSaveCheckIn(device, model, choice, bite);
  }
  const { groupId } = chooseItem(bite.checkIns, choice);
  await deleteCheckIn(device.context, groupId);
  return updateCheckIns(model, ({ checkIns }) =>
    checkIns.filter((checkIn) => checkIn.groupId !== groupId),
  );
}

async function runDeleteBite(device, model, _choice, bite) {
  await deleteBite(device.context, bite.id);
  return { ...model, bites: model.bites.filter(({ id }) => id !== bite.id) };
}

async function runChangeSettings(device, model, choice) {
  const settings = { remindersOn: choice % 5 !== 0, reminderHour: 6 + (choice % 17) };
  updateSettings(device.context, settings);
  return { ...model, settings };
}

function mergePhotoContents(record, backupRecord) {
  return [...new Set([...backupRecord.photoContents, ...record.photoContents])];
}

/** Every stored version is at least as new as the backup's, so only deleted records return. */
function mergeBite(bite, backupBite) {
  const [backupCheckIn] = backupBite.checkIns;
  const storedCheckIn = bite.checkIns.find(({ groupId }) => groupId === backupCheckIn.groupId);
  const checkIn = storedCheckIn ?? backupCheckIn;
  return {
    ...bite,
    photoContents: mergePhotoContents(bite, backupBite),
    checkIns: [
      { ...checkIn, photoContents: mergePhotoContents(checkIn, backupCheckIn) },
      ...bite.checkIns.filter((other) => other !== storedCheckIn),
    ],
  };
}

async function runRestoreBackup(device, model) {
  const { backup } = model;
  await restoreBytes(device, backup.bytes);
  const [backupBite] = backup.bites;
  const storedBite = model.bites.find(({ id }) => id === backupBite.id);
  if (storedBite) {
    return replaceBite(model, mergeBite(storedBite, backupBite));
  }
  const settings = model.bites.length === 0 ? backup.settings : model.settings;
  return { ...model, settings, bites: [...model.bites, backupBite] };
}

/** Moves the clock by up to 2 days back or 12 days forward, and launches the app. */
async function runChangeClock(device, model, choice) {
  device.now = addHours(device.now, (choice % (14 * 24)) - 2 * 24);
  await launchServices(device);
  return model;
}

/** Launches the app with the clock two months ahead, and corrects the clock. */
async function runWithWrongClock(device, model) {
  const correctTime = device.now;
  device.now = addHours(correctTime, 61 * 24);
  await launchServices(device).finally(() => (device.now = correctTime));
  return model;
}

async function runChangeTimeZone(device, model, choice) {
  setTimeZone(chooseItem(['America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'], choice));
  await launchServices(device);
  return model;
}

const JOURNAL_COMMANDS = {
  runCreateBite,
  runChangeSettings,
  runRestoreBackup,
  runChangeClock,
  runWithWrongClock,
  runChangeTimeZone,
};
const BITE_COMMANDS = {
  runEditBite,
  runChangeBiteDate,
  runSaveCheckIn,
  runEditCheckIn,
  runDeleteCheckIn,
  runDeleteBite,
};

export const COMMAND_NAMES = Object.keys({ ...JOURNAL_COMMANDS, ...BITE_COMMANDS });

/** A command that needs a bite creates one when the model has none in the past. */
export function runCommand(device, model, { name, choice }) {
  if (name in JOURNAL_COMMANDS) {
    return JOURNAL_COMMANDS[name](device, model, choice);
  }
  const bite = chooseItem(
    model.bites.filter(({ bittenAt }) => bittenAt <= device.now),
    choice,
  );
  return bite
    ? BITE_COMMANDS[name](device, model, choice, bite)
    : runCreateBite(device, model, choice);
}
