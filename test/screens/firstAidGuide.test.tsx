import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { TweezersPullScene } from '@/components/illustrations/firstAid/TweezersScenes';
import { playLightHaptic } from '@/lib/haptics';
import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@/lib/haptics');

const PAGE_WIDTH = 390;

async function selectListedStep(name) {
  await pressButton('All steps');
  await pressButton(name);
}

function scrollPager(pageOffset) {
  fireEvent.scroll(screen.getByTestId('step-pager'), {
    nativeEvent: {
      contentOffset: { x: pageOffset * PAGE_WIDTH },
      layoutMeasurement: { width: PAGE_WIDTH },
    },
  });
}

function layOutPager() {
  fireEvent(screen.getByTestId('step-pager'), 'layout', {
    nativeEvent: { layout: { width: PAGE_WIDTH, height: 600 } },
  });
}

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

    scrollPager(0.2);

    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  it('returns to the previous step on Back', async () => {
    await pressButton('Next step');

    await pressButton('Back');

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  it('advances the progress bar', async () => {
    await pressButton('Next step');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 2, max: 12 });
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
    scrollPager(pageOffset);

    expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
  });

  it('plays one haptic per swipe', () => {
    scrollPager(0.6);
    scrollPager(1);

    expect(playLightHaptic).toHaveBeenCalledTimes(1);
  });

  it('animates the tool on the visible step', () => {
    scrollPager(3);

    expect(isPullSceneAnimated()).toBe(true);
  });

  it('does not animate the tool on a neighbouring step', () => {
    scrollPager(2);

    expect(isPullSceneAnimated()).toBe(false);
  });

  it('continues from the last removal step to the aftercare', async () => {
    scrollPager(4);

    await pressButton('The tick is out');

    expect(screen.getByText('Aftercare 1 of 7')).toBeOnTheScreen();
  });

  it('links from the last removal step to the advice for a stuck tick', async () => {
    scrollPager(4);

    await pressButton('It won’t come out');

    expect(screen.getByText('Still stuck, or unsure?')).toBeOnTheScreen();
  });

  it('lists the removal steps and the aftercare', async () => {
    await pressButton('All steps');

    expect(screen.getAllByRole('button', { name: /^(Step|Aftercare) \d of/ })).toHaveLength(12);
  });

  it('opens the step that is selected in the list', async () => {
    await selectListedStep(/Mark the site/);

    expect(screen.getByRole('heading', { name: 'Mark the site' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'All steps' })).not.toBeOnTheScreen();
  });
});

describe('Record this bite', () => {
  let replaceRoute;

  async function recordBite() {
    await selectListedStep(/Watch for 4 weeks/);
    await pressButton('Record this bite');
  }

  beforeEach(() => {
    replaceRoute = jest.spyOn(router, 'replace').mockImplementation();
  });

  afterEach(() => {
    replaceRoute.mockRestore();
  });

  it.each([
    ['tweezers', 'tweezers'],
    ['card', 'card'],
    ['loop', 'loop'],
    ['aftercare', 'unknown'],
  ])('replaces the %s guide with New bite and removalMethod %s', async (guideId, removalMethod) => {
    await renderApp({ initialUrl: `/guide/${guideId}` });

    await recordBite();

    expect(replaceRoute).toHaveBeenCalledWith({ pathname: '/bite/new', params: { removalMethod } });
  });

  it('passes removalMethod fingers after the no-tool page', async () => {
    await renderApp({ initialUrl: '/help/no-tool' });
    await pressButton('The tick is out');

    await recordBite();

    expect(replaceRoute).toHaveBeenCalledWith({
      pathname: '/bite/new',
      params: { removalMethod: 'fingers' },
    });
  });
});

describe('unknown guideId', () => {
  it('redirects to First aid', async () => {
    await renderApp({ initialUrl: '/guide/pliers' });

    expect(screen.getByRole('heading', { name: 'First aid' })).toBeOnTheScreen();
  });
});
