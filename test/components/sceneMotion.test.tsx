import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { CardPushScene } from '@/components/illustrations/firstAid/CardScenes';
import { LoopPullScene } from '@/components/illustrations/firstAid/LoopScenes';
import { TweezersPullScene } from '@/components/illustrations/firstAid/TweezersScenes';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const START_POSE_TIME_MS = 200;
const END_POSE_TIME_MS = 3400;
const CYCLE_DURATION_MS = 4400;

/** Lays the motion layer out at one point per view box unit and advances the animation. */
function advanceMotion(durationMs: number) {
  fireEvent(screen.getByTestId('motion-layer'), 'layout', {
    nativeEvent: { layout: { width: 480, height: 360 } },
  });
  act(() => jest.advanceTimersByTime(durationMs));
}

function getLayerTransform() {
  return getAnimatedStyle(screen.getByTestId('motion-layer')).transform;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each([
  ['TweezersPullScene', TweezersPullScene],
  ['CardPushScene', CardPushScene],
  ['LoopPullScene', LoopPullScene],
])('%s', (_name, RemovalScene) => {
  it('is still by default', () => {
    render(<RemovalScene description="Removal" />);

    expect(screen.queryByTestId('motion-layer')).toBeNull();
  });

  it('is still under reduced motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    render(<RemovalScene description="Removal" isAnimated />);

    expect(screen.queryByTestId('motion-layer')).toBeNull();
  });

  it('is a single described image while animated', () => {
    render(<RemovalScene description="Removal" isAnimated />);

    expect(screen.getByRole('img')).toHaveAccessibleName('Removal');
  });
});

describe('removal motion', () => {
  it.each([
    ['tweezers', TweezersPullScene],
    ['loop', LoopPullScene],
  ])('moves the %s straight up', (_tool, PullScene) => {
    render(<PullScene description="Removal" isAnimated />);

    advanceMotion(END_POSE_TIME_MS);

    expect(getLayerTransform()).toEqual([{ translateX: 0 }, { translateY: -26 }]);
  });

  it.each([
    [START_POSE_TIME_MS, 96],
    [END_POSE_TIME_MS, 0],
  ])('keeps the sliding card at skin level after %i ms', (durationMs, expectedX) => {
    render(<CardPushScene description="Removal" isAnimated />);

    advanceMotion(durationMs);

    expect(getLayerTransform()).toEqual([{ translateX: expectedX }, { translateY: 0 }]);
  });

  it('restarts at skin level after one cycle', () => {
    render(<TweezersPullScene description="Removal" isAnimated />);

    advanceMotion(CYCLE_DURATION_MS + START_POSE_TIME_MS);

    expect(getLayerTransform()).toEqual([{ translateX: 0 }, { translateY: 8 }]);
  });
});
