import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** From the end of one tap to the start of the next, however long each is held. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points. Less than the distance between the centres of two adjacent touch targets. */
export const DOUBLE_TAP_RADIUS = 30;

interface Tap {
  x: number;
  y: number;
  endTimeMs: number;
  isRepeatable: boolean;
}

/** iOS and browsers add screen coordinates. A browser's click has a click count in `detail`. */
type TapEventData = Partial<NativeTouchEvent & Record<'screenX' | 'screenY' | 'detail', number>>;

/** Module state, because the second tap can target another screen, a dialog or a message. */
let previousTap: Tap | null = null;
/** Null for a browser's click that no press event preceded. */
let tapStartTimeMs: number | null = null;

/** The event's own time is unaffected by the render that the first tap causes. */
function getEventTimeMs(event: GestureResponderEvent): number {
  const { timestamp }: TapEventData = event.nativeEvent;
  return timestamp ?? event.timeStamp;
}

/** Returns null for an activation by a keyboard or a screen reader, which has no position. */
function readTap(event: GestureResponderEvent | undefined, isRepeatable: boolean): Tap | null {
  const { pageX, pageY, screenX, screenY, detail }: TapEventData = event?.nativeEvent ?? {};
  if (!event || pageX === undefined || pageY === undefined || detail === 0) return null;
  return {
    // On iOS, page coordinates are relative to the sheet that contains the control.
    x: screenX ?? pageX,
    y: screenY ?? pageY,
    endTimeMs: getEventTimeMs(event),
    isRepeatable,
  };
}

export function registerTapStart(event: GestureResponderEvent): void {
  tapStartTimeMs = getEventTimeMs(event);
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
  const startTimeMs = tapStartTimeMs ?? tap.endTimeMs;
  tapStartTimeMs = null;
  previousTap = tap;
  return (
    !firstTap ||
    (firstTap.isRepeatable && tap.isRepeatable) ||
    startTimeMs - firstTap.endTimeMs > DOUBLE_TAP_INTERVAL_MS ||
    Math.hypot(tap.x - firstTap.x, tap.y - firstTap.y) > DOUBLE_TAP_RADIUS
  );
}
