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

const SAMPLE_INTERVAL_MS = 20;
/** Covers more than two cycles. */
const SAMPLE_COUNT = 500;

function sampleNextFrame() {
  act(() => jest.advanceTimersByTime(SAMPLE_INTERVAL_MS));
  const { opacity, transform } = getAnimatedStyle(screen.getByTestId('motion-layer'));
  return { isVisible: opacity > 0.1, x: transform[0].translateX, y: transform[1].translateY };
}

function listDirections(from, to) {
  const directions = {
    left: to.x < from.x,
    right: to.x > from.x,
    up: to.y < from.y,
    down: to.y > from.y,
  };
  return Object.keys(directions).filter((name) => directions[name]);
}

/** Returns every direction in which the user sees the tool move. */
function collectVisibleDirections() {
  fireEvent(screen.getByTestId('motion-layer'), 'layout', {
    nativeEvent: { layout: { width: 480, height: 360 } },
  });
  const frames = Array.from({ length: SAMPLE_COUNT }, sampleNextFrame);
  return new Set(
    frames
      .slice(1)
      .map((frame, index) => [frames[index], frame])
      .filter(([from, to]) => from.isVisible && to.isVisible)
      .flatMap(([from, to]) => listDirections(from, to)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  ['tweezers', TweezersPullScene],
  ['loop', LoopPullScene],
])('shows the %s pulling straight up, and never pushing the tick back', (_tool, PullScene) => {
  render(<PullScene description="Removal" isAnimated />);

  expect(collectVisibleDirections()).toEqual(new Set(['up']));
});

it('shows the card sliding forward, and never lifting', () => {
  render(<CardPushScene description="Removal" isAnimated />);

  expect(collectVisibleDirections()).toEqual(new Set(['left']));
});

it('renders the static drawing under reduced motion', () => {
  const staticDrawing = JSON.stringify(render(<TweezersPullScene />).toJSON());
  jest.mocked(useReducedMotion).mockReturnValue(true);

  render(<TweezersPullScene isAnimated />);

  expect(JSON.stringify(screen.toJSON())).toBe(staticDrawing);
});

it('exposes the layers of an animated scene as one described image', () => {
  render(<TweezersPullScene description="Removal" isAnimated />);

  expect(screen.getByRole('img')).toHaveAccessibleName('Removal');
});
