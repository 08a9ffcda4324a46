// Each command runs the real services on `device` and returns the model that should result.
// `choice` is a random integer that selects the command's target and values.
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';

import { getCheckInValues } from '@/lib/domain/checkInSchema';
import { deleteBite } from '@/lib/services/bites';
import { deleteCheckIn, saveCheckIn } from '@/lib/services/checkIns';
import { updateSettings } from '@/lib/services/settings';
import { restoreBytes } from '@/test/support/backupFiles';
import { addBite, createDraftPhoto, editBite } from '@/test/support/journalRecords';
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

async function runCreateBite(device, model, choice) {
  const { photos, photoContents } = createPhotos(device, choice);
  const values = { note: `note ${choice}`, bittenAt: subDays(device.now, choice % 20) };
  const id = await addBite(device, {
    ...values,
    photos,
    personName: chooseItem(['Mia', ''], choice),
  });
  return { ...model, bites: [...model.bites, { ...values, id, photoContents, checkIns: [] }] };
}

async function runEditBite(device, model, choice, bite) {
  const { photos, photoContents } = createPhotos(device, choice);
  const values = { note: `edited ${choice}`, bittenAt: subDays(bite.bittenAt, choice % 2) };
  await editBite(device, bite.id, { ...values, photos });
  return replaceBite(model, { ...bite, ...values, photoContents });
}

async function runSaveCheckIn(device, model, choice, bite, checkInId) {
  const { photos, photoContents } = createPhotos(device, choice);
  const { level, severities } = chooseItem(SYMPTOM_CASES, choice % 7);
  const minutesSinceBite = (device.now - bite.bittenAt) / 60_000;
  const at = new Date(device.now - (choice % (minutesSinceBite + 1)) * 60_000);
  const id = await saveCheckIn(
    device.context,
    { biteId: bite.id, checkInId },
    { ...getCheckInValues(), at, severities, photos },
  );
  const otherCheckIns = bite.checkIns.filter((checkIn) => checkIn.id !== id);
  return replaceBite(model, {
    ...bite,
    checkIns: [...otherCheckIns, { id, at, level, photoContents }],
  });
}

function runEditCheckIn(device, model, choice, bite) {
  return runSaveCheckIn(device, model, choice, bite, bite.checkIns.at(-1)?.id);
}

async function runDeleteCheckIn(device, model, choice, bite) {
  if (bite.checkIns.length === 0) {
    return runSaveCheckIn(device, model, choice, bite);
  }
  const { id } = chooseItem(bite.checkIns, choice);
  await deleteCheckIn(device.context, { id, biteId: bite.id });
  return replaceBite(model, {
    ...bite,
    checkIns: bite.checkIns.filter((checkIn) => checkIn.id !== id),
  });
}

async function runDeleteBite(device, model, _choice, bite) {
  await deleteBite(device.context, bite.id);
  return { ...model, bites: model.bites.filter(({ id }) => id !== bite.id) };
}

async function runChangeSettings(device, model, choice) {
  const settings = { remindersOn: choice % 5 !== 0, reminderHour: 6 + (choice % 17) };
  await updateSettings(device.context, settings);
  return { ...model, settings };
}

async function runRestoreBackup(device, model) {
  const { backup } = model;
  await restoreBytes(device, backup.bytes);
  const missingBites = backup.bites.filter(({ id }) => model.bites.every((bite) => bite.id !== id));
  const settings = model.bites.length === 0 ? backup.settings : model.settings;
  return { ...model, settings, bites: [...model.bites, ...missingBites] };
}

/** Moves the clock by up to 2 days back or 12 days forward, and launches the app. */
async function runChangeClock(device, model, choice) {
  device.now = addHours(device.now, (choice % (14 * 24)) - 2 * 24);
  await launchServices(device);
  return model;
}

const JOURNAL_COMMANDS = { runCreateBite, runChangeSettings, runRestoreBackup, runChangeClock };
const BITE_COMMANDS = {
  runEditBite,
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
