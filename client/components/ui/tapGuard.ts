import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points. Less than the distance between the centres of two adjacent touch targets. */
export const DOUBLE_TAP_RADIUS = 30;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
  isRepeatable: boolean;
}

/** iOS and browsers add screen coordinates. A browser's click has a click count in `detail`. */
type TapEventData = Partial<NativeTouchEvent & Record<'screenX' | 'screenY' | 'detail', number>>;

/** Module state, because the second tap can land on another screen, a dialog or a message. */
let previousTap: Tap | null = null;

/** Returns null for an activation by a keyboard or a screen reader, which has no position. */
function readTap(event: GestureResponderEvent | undefined, isRepeatable: boolean): Tap | null {
  const { pageX, pageY, screenX, screenY, detail, timestamp }: TapEventData =
    event?.nativeEvent ?? {};
  if (!event || pageX === undefined || pageY === undefined || detail === 0) return null;
  return {
    // On iOS, page coordinates are relative to the sheet that contains the control.
    x: screenX ?? pageX,
    y: screenY ?? pageY,
    // The event's own time is unaffected by the render that the first tap causes.
    timeMs: timestamp ?? event.timeStamp,
    isRepeatable,
  };
}

/**
 * Records a tap, and returns false when it repeats the previous one and must be ignored. A repeat
 * is accepted only when both taps are on a repeatable control.
 */
export function registerTap(
  event: GestureResponderEvent | undefined,
  isRepeatable = false,
): boolean {
  const firstTap = previousTap;
  const tap = readTap(event, isRepeatable);
  if (!tap) return true;
  previousTap = tap;
  return (
    !firstTap ||
    (firstTap.isRepeatable && tap.isRepeatable) ||
    tap.timeMs - firstTap.timeMs > DOUBLE_TAP_INTERVAL_MS ||
    Math.hypot(tap.x - firstTap.x, tap.y - firstTap.y) > DOUBLE_TAP_RADIUS
  );
}
