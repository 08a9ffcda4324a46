import fc from 'fast-check';

import { waitForReconciliation } from '@/lib/services/notifications';
import { createBackupBytes } from '@/test/support/backupFiles';
import { cloneDevice, createTestDevice, launchServices } from '@/test/support/testDevice';

import { COMMAND_NAMES, runCommand } from './commands';
import { injectFault } from './injectFault';
import { expectInvariants } from './invariants';

const SEEDS = [1, 2];
const SEQUENCE_TIMEOUT_MS = 600_000;
const EMPTY_MODEL = { bites: [], settings: { remindersOn: true, reminderHour: 19 } };

/** Returns every command twice, in a random order and with random choices. */
function generateCommands(seed) {
  const names = [...COMMAND_NAMES, ...COMMAND_NAMES];
  const [shuffledNames] = fc.sample(fc.shuffledSubarray(names, { minLength: names.length }), {
    seed,
    numRuns: 1,
  });
  const choices = fc.sample(fc.nat(), { seed, numRuns: names.length, unbiased: true });
  return shuffledNames.map((name, index) => ({ name, choice: choices[index] }));
}

/** Returns the backup of another device, with one bite and one check-in. */
async function createSampleBackup() {
  const device = await createTestDevice('2027-10-10T12:00');
  const biteModel = await runCommand(device, EMPTY_MODEL, { name: 'runCreateBite', choice: 3 });
  const model = await runCommand(device, biteModel, { name: 'runSaveCheckIn', choice: 16 });
  return { ...model, bytes: await createBackupBytes(device) };
}

/** Runs `command` on a clone, relaunches and checks it. A rejected command must change nothing. */
async function checkAttempt(state, command, failingCallIndex) {
  const device = await cloneDevice(state.device);
  const fault = injectFault(device, failingCallIndex);
  const model = await runCommand(device, state.model, command).catch((error) =>
    fault.failedCall ? state.model : Promise.reject(error),
  );
  await waitForReconciliation();
  fault.isEnabled = false;

  await launchServices(device);
  await expectInvariants(device, model).catch((cause) => {
    throw new Error(
      `${JSON.stringify(command)} broke an invariant; failedCall is ${fault.failedCall}`,
      { cause },
    );
  });
  return { device, model, failedCall: fault.failedCall };
}

/** Fails each call of `command` in turn, and returns the state after the run without a failure. */
async function checkCommand(state, command) {
  for (let failingCallIndex = 0; ; failingCallIndex += 1) {
    const attempt = await checkAttempt(state, command, failingCallIndex);
    if (attempt.failedCall === null) {
      expect(failingCallIndex).toBeGreaterThan(0);
      return attempt;
    }
    attempt.device.sqlite.close();
  }
}

async function expectInvariantsAfterEachFault(commands) {
  let state = {
    device: await createTestDevice('2027-10-20T12:00'),
    model: { ...EMPTY_MODEL, backup: await createSampleBackup() },
  };
  for (const command of commands) {
    state = await checkCommand(state, command);
  }
}

it.each(SEEDS)(
  'records, files, levels and notifications match the model after any single failure (seed %i)',
  (seed) => expectInvariantsAfterEachFault(generateCommands(seed)),
  SEQUENCE_TIMEOUT_MS,
);
