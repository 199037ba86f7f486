export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export function getLengthMs({ startMs, endMs }: TimeInterval): number {
  return endMs - startMs;
}

export function getOverlapMs(left: TimeInterval, right: TimeInterval): number {
  return Math.max(0, Math.min(left.endMs, right.endMs) - Math.max(left.startMs, right.startMs));
}
