import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { UTTERANCE_DURATION_MS } from '@/dev/node/fakeDevice';
import { swipeToPage } from '@/test/support/guideActions';
import { advanceTimers, navigateBack, renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

const FIRST_PAUSE_MS = 8000;
const WHOLE_GUIDE_MS = 300_000;

let device;
let synthesizer;

async function startHandsFree(guideId = 'tweezers') {
  await renderApp({ device, initialUrl: `/guide/${guideId}` });
  await pressButton('Read aloud, hands-free');
}

function emitEvent(emitter, value) {
  act(() => emitter.addEventListener.mock.calls.forEach(([, listener]) => listener(value)));
}

beforeEach(async () => {
  jest.clearAllMocks();
  device = await createTestDevice();
  synthesizer = device.dependencies.speechSynthesizer;
});

it('is off until the speaker button is pressed', async () => {
  await renderApp({ device, initialUrl: '/guide/tweezers' });

  await advanceTimers(WHOLE_GUIDE_MS);

  expect(synthesizer.spokenTexts).toEqual([]);
  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

describe('while reading step 1', () => {
  beforeEach(() => startHandsFree());

  it('speaks the step and its caution', () => {
    expect(synthesizer.spokenTexts).toEqual([
      expect.stringMatching(/^Step 1 of 5: Use pointed tweezers\. Fine tips .* Don’t put oil/),
    ]);
  });

  it('counts down after the speech', async () => {
    await advanceTimers(UTTERANCE_DURATION_MS);

    await advanceTimers(2000);

    expect(screen.getByText('Next step in 6 s')).toBeOnTheScreen();
  });

  it('moves on after the countdown', async () => {
    await advanceTimers(UTTERANCE_DURATION_MS + FIRST_PAUSE_MS);

    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  it.each([
    ['Pause', () => pressButton('Pause')],
    ['the speaker button', () => pressButton('Turn hands-free off')],
    ['Next step', () => pressButton('Next step')],
    ['All steps', () => pressButton('All steps')],
    ['the start of a swipe', () => fireEvent(screen.getByTestId('step-pager'), 'scrollBeginDrag')],
    ['a link to another page', () => pressButton('How to use fingernails')],
    ['closing the guide', () => navigateBack()],
    ['leaving the app', () => emitEvent(AppState, 'background')],
    ['the start of a screen reader', () => emitEvent(AccessibilityInfo, true)],
  ])('stops at once on %s', async (_trigger, interruptReading) => {
    await interruptReading();
    expect(synthesizer.isSpeaking).toBe(false);

    await advanceTimers(WHOLE_GUIDE_MS);
    expect(synthesizer.spokenTexts).toHaveLength(1);
  });

  it('stays on the step that the user selects during the countdown', async () => {
    await advanceTimers(UTTERANCE_DURATION_MS);

    swipeToPage(2);
    await advanceTimers(WHOLE_GUIDE_MS);

    expect(screen.getByText('Step 3 of 5')).toBeOnTheScreen();
  });

  it('resumes from the step that the user selected', async () => {
    swipeToPage(2);

    await pressButton('Resume');

    expect(synthesizer.spokenTexts.at(-1)).toMatch(/^Step 3 of 5/);
  });
});

describe('after running untouched', () => {
  beforeEach(async () => {
    await startHandsFree();
    await advanceTimers(WHOLE_GUIDE_MS);
  });

  it('has stopped on the last removal step', () => {
    expect(screen.getByText('Step 5 of 5')).toBeOnTheScreen();
    expect(synthesizer.spokenTexts).toHaveLength(5);
  });

  it('has stated no removal', () => {
    expect(screen.queryByText(/^Out at/)).not.toBeOnTheScreen();
  });

  it('repeats from step 1', async () => {
    await pressButton('Repeat');

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
    expect(synthesizer.spokenTexts.at(-1)).toMatch(/^Step 1 of 5/);
  });

  it('turns off on "The tick is out"', async () => {
    await pressButton('The tick is out');

    expect(screen.getByRole('button', { name: 'Read aloud, hands-free' })).toBeOnTheScreen();
  });
});

describe('without a voice', () => {
  beforeEach(async () => {
    synthesizer.isVoiceInstalled = false;
    await startHandsFree();
  });

  it('says so', () => {
    expect(screen.getByText('No voice available')).toBeOnTheScreen();
  });

  it('adds the reading time to the countdown', () => {
    expect(screen.getByText('Next step in 21 s')).toBeOnTheScreen();
  });

  it('keeps the timed steps', async () => {
    await advanceTimers(WHOLE_GUIDE_MS);

    expect(screen.getByText('Step 5 of 5')).toBeOnTheScreen();
  });
});

it('leaves the speaking to a screen reader', async () => {
  device.dependencies.isScreenReaderEnabled = async () => true;
  await startHandsFree();

  await advanceTimers(WHOLE_GUIDE_MS);

  expect(synthesizer.spokenTexts).toEqual([]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Step 5 of 5/),
  );
});

it('reads the aftercare to its last step', async () => {
  await startHandsFree('aftercare');

  await advanceTimers(WHOLE_GUIDE_MS);

  expect(screen.getByText('Aftercare 7 of 7')).toBeOnTheScreen();
});
