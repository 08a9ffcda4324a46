import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { AccessibilityInfo, Dimensions, ScrollView } from 'react-native';

import { TweezersPullScene } from '@/components/illustrations/firstAid/TweezersScenes';
import { playLightHaptic } from '@/lib/haptics';
import {
  layOutPager,
  PAGE_WIDTH,
  selectListedStep,
  swipeToPage,
} from '@/test/support/guideActions';
import { renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@/lib/haptics');

function isPullSceneAnimated() {
  return screen.getByTestId('step-pager').findByType(TweezersPullScene).props.isAnimated;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('guide', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/guide/tweezers' });
    layOutPager();
  });

  it('disables Back on the first step', () => {
    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  });

  it('shows the caution of the step', () => {
    expect(screen.getByText('Don’t put oil, glue or alcohol on the tick.')).toBeOnTheScreen();
  });

  it('keeps the screen awake and ignores a refused wake lock', () => {
    expect(useKeepAwake).toHaveBeenCalledWith(undefined, { suppressDeactivateWarnings: true });
  });

  it('hides the neighbouring page from screen readers', () => {
    expect(screen.getByText('Stretch the skin', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('shows step 2 after Next step', async () => {
    await pressButton('Next step');

    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  it('scrolls one page on Next step', async () => {
    await pressButton('Next step');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      x: PAGE_WIDTH,
      animated: false,
    });
  });

  it('stays on the selected step while the pager is still scrolling to it', async () => {
    await pressButton('Next step');

    swipeToPage(0.2);

    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  it('returns to the previous step on Back', async () => {
    await pressButton('Next step');

    await pressButton('Back');

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  it.each([
    ['removal', 1, { now: 2, max: 5 }],
    ['aftercare', 5, { now: 1, max: 7 }],
  ])('shows only the %s steps in the progress bar', (_section, pageOffset, expectedValue) => {
    swipeToPage(pageOffset);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue(expectedValue);
  });

  it('scrolls a step back to its top when the user leaves it', async () => {
    ScrollView.prototype.scrollTo.mockClear();
    const [firstPage] = screen.getByTestId('step-pager').findAllByType(ScrollView);

    await pressButton('Next step');

    expect(ScrollView.prototype.scrollTo.mock.contexts).toContain(firstPage.instance);
  });

  it('announces the new step', async () => {
    await pressButton('Next step');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Step 2 of 5\nStretch the skin'),
    );
  });

  it.each([
    [0.4, 'Step 1 of 5'],
    [0.6, 'Step 2 of 5'],
    [-0.6, 'Step 1 of 5'],
    [11.6, 'Aftercare 7 of 7'],
  ])('after a swipe to page offset %d shows "%s"', (pageOffset, expectedPosition) => {
    swipeToPage(pageOffset);

    expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
  });

  it('plays one haptic per swipe', () => {
    swipeToPage(0.6);
    swipeToPage(1);

    expect(playLightHaptic).toHaveBeenCalledTimes(1);
  });

  it('animates the tool on the visible step', () => {
    swipeToPage(3);

    expect(isPullSceneAnimated()).toBe(true);
  });

  it('does not animate the tool on a neighbouring step', () => {
    swipeToPage(2);

    expect(isPullSceneAnimated()).toBe(false);
  });

  it('continues from the last removal step to the aftercare', async () => {
    swipeToPage(4);

    await pressButton('The tick is out');

    expect(screen.getByText('Aftercare 1 of 7')).toBeOnTheScreen();
  });

  it('links from the last removal step to the advice for a stuck tick', async () => {
    swipeToPage(4);

    await pressButton('It won’t come out');

    expect(screen.getByText('Still stuck, or unsure?')).toBeOnTheScreen();
  });

  it('lists the removal steps and the aftercare', async () => {
    await pressButton('All steps');

    expect(screen.getAllByRole('button', { name: /^(Step|Aftercare) \d of/ })).toHaveLength(12);
  });

  it('opens the list at the current step', async () => {
    swipeToPage(3);
    await pressButton('All steps');

    fireEvent(screen.getByRole('button', { name: /^Step 4 of 5/ }), 'layout', {
      nativeEvent: { layout: { y: 640 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 640, animated: false });
  });

  it('opens the step that is selected in the list', async () => {
    await selectListedStep(/Mark the site/);

    expect(screen.getByRole('heading', { name: 'Mark the site' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'All steps' })).not.toBeOnTheScreen();
  });
});

describe('a step on a 320 × 568 screen', () => {
  const defaultWindow = Dimensions.get('window');

  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it.each([
    [1, 'img'],
    [2, 'heading'],
  ])('at fontScale %d starts with the %s', async (fontScale, expectedRole) => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

    await renderApp({ initialUrl: '/guide/tweezers' });

    expect(screen.getAllByRole(/^(img|heading)$/)[0]).toHaveProp('role', expectedRole);
  });
});

describe('without a database', () => {
  it.each([
    ['tweezers', 'Use pointed tweezers'],
    ['card', 'Choose the slot'],
    ['loop', 'Open the loop'],
    ['aftercare', 'Is the tick whole?'],
  ])('the %s guide opens', async (guideId, expectedTitle) => {
    const device = await createTestDevice();
    jest.spyOn(device.dependencies, 'openDatabase').mockRejectedValue(new Error('disk I/O error'));

    await renderApp({ device, initialUrl: `/guide/${guideId}` });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('unknown guideId', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/guide/pliers' });
  });

  it('redirects to First aid', () => {
    expect(screen.getByRole('heading', { name: 'First aid' })).toBeOnTheScreen();
  });

  it('mounts no second tab bar', () => {
    expect(router.canDismiss()).toBe(false);
  });
});
