import { NavigationContext } from 'expo-router/react-navigation';
import { use, useId } from 'react';
import type { GestureResponderEvent, Role } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
/** Below the 44 points between the centres of two adjacent controls. */
const DOUBLE_TAP_RADIUS = 30;

interface Press {
  controlKey: string;
  timeMs: number;
  x: number;
  y: number;
}

/** iOS measures `pageX` and `pageY` from the corner of a modal. Android sends only those two. */
type TouchPosition = Record<'pageX' | 'pageY', number> & { screenX?: number; screenY?: number };

function getScreenPosition(touch: TouchPosition): Pick<Press, 'x' | 'y'> {
  return { x: touch.screenX ?? touch.pageX, y: touch.screenY ?? touch.pageY };
}

let previousPress: Press | null = null;

/** False for a press without a position, which comes from a keyboard or a screen reader. */
function isDoubleTapOnOtherControl(first: Press, second: Press): boolean {
  return (
    second.controlKey !== first.controlKey &&
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a function that decides whether a press counts. The second tap of a double tap does not
 * count on a closing screen, or on a control that has replaced the first one or changed its `label`.
 */
export function usePressGuard(
  label?: string,
  role?: Role,
): (event: GestureResponderEvent) => boolean {
  const controlId = useId();
  const navigation = use(NavigationContext);

  return function acceptPress({ timeStamp, nativeEvent }) {
    // A tab button has the navigation context of the tab that it opens.
    if (role !== 'tab' && navigation?.isFocused() === false) {
      return false;
    }
    // `timeStamp` is set on the UI thread, so a slow render between the taps does not add to it.
    const press = {
      controlKey: `${controlId} ${label ?? ''}`,
      timeMs: timeStamp,
      ...getScreenPosition(nativeEvent),
    };
    if (previousPress && isDoubleTapOnOtherControl(previousPress, press)) {
      return false;
    }
    previousPress = press;
    return true;
  };
}
