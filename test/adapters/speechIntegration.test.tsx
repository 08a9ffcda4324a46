// Runs the guide through the real adapter and expo-speech. Only the native module is a mock.
import { screen } from '@testing-library/react-native';
import nativeSpeech from 'expo-speech/build/ExponentSpeech';

import { speechSynthesizer } from '@/lib/adapters/speechSynthesizer';
import { advanceTimers, navigateBack, renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

jest.mock('expo-speech/build/ExponentSpeech', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const functions = { speak: jest.fn(), stop: jest.fn(), getVoices: jest.fn() };
  return { __esModule: true, default: Object.assign(new EventEmitter(), functions) };
});

const FIRST_PAUSE_MS = 8000;
const FIRST_SPEECH_TIMEOUT_MS = 40_000;

let device;

async function startHandsFree(language = 'en') {
  await renderApp({ device, language, initialUrl: '/guide/tweezers' });
  await pressButton(/^(Read aloud|Freihändig)/);
}

async function emitSpeechEvent(eventName) {
  const [id] = nativeSpeech.speak.mock.lastCall;
  nativeSpeech.emit(`Exponent.${eventName}`, { id });
  await advanceTimers();
}

beforeEach(async () => {
  jest.clearAllMocks();
  nativeSpeech.getVoices.mockResolvedValue([{ language: 'en-GB' }, { language: 'de-DE' }]);
  device = await createTestDevice();
  device.dependencies.speechSynthesizer = speechSynthesizer;
});

it('passes German text without soft hyphens, and a language without a region', async () => {
  await startHandsFree('de');

  expect(nativeSpeech.speak).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringMatching(/^Schritt 1 von 5: .* die Fingernägel\. Kein Öl/),
    expect.objectContaining({ language: 'de', useApplicationAudioSession: false }),
  );
});

it('does not move on while the native module is speaking', async () => {
  await startHandsFree();

  await advanceTimers(3 * FIRST_PAUSE_MS);

  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

it.each(['speakingDone', 'speakingStopped'])(
  'speaks step 2 after %s and the pause',
  async (eventName) => {
    await startHandsFree();

    await emitSpeechEvent(eventName);
    await advanceTimers(FIRST_PAUSE_MS);

    expect(nativeSpeech.speak.mock.lastCall[1]).toMatch(/^Step 2 of 5/);
  },
);

it('stops the native speech when the guide closes', async () => {
  await startHandsFree();

  await navigateBack();

  expect(nativeSpeech.stop).toHaveBeenCalledTimes(1);
});

it.each([
  ['has no English voice', () => Promise.resolve([{ language: 'de-DE' }])],
  ['rejects', () => Promise.reject(new Error('Unable to get voices'))],
  ['never resolves', () => new Promise(() => undefined)],
])('reports a missing voice when getVoices %s', async (_outcome, getVoices) => {
  nativeSpeech.getVoices.mockImplementation(getVoices);

  await startHandsFree();
  await advanceTimers(FIRST_PAUSE_MS);

  expect(screen.getByText('No voice available')).toBeOnTheScreen();
  expect(nativeSpeech.speak).not.toHaveBeenCalled();
});

it('reports a missing voice after speakingError', async () => {
  await startHandsFree();

  await emitSpeechEvent('speakingError');

  expect(screen.getByText('No voice available')).toBeOnTheScreen();
  expect(device.loggedOperationNames).toEqual(['speakText']);
});

it('stops an utterance that never ends and starts the countdown', async () => {
  await startHandsFree();

  await advanceTimers(FIRST_SPEECH_TIMEOUT_MS);

  expect(nativeSpeech.stop).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/^Next step in/)).toBeOnTheScreen();
});
