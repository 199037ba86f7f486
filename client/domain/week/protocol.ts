import type { NumberRange } from '@/domain/input/limits';
import { formatDecimal, isAtLeast } from '@/domain/scoring/rounding';

export interface TargetRange extends NumberRange {
  step: number;
}

export const PROTOCOL_TARGET_RANGES = {
  protocolSessionTarget: { min: 1, max: 7, step: 1 },
  protocolZoneMinTarget: { min: 5, max: 120, step: 5 },
} satisfies Record<string, TargetRange>;

export type ProtocolTargetName = keyof typeof PROTOCOL_TARGET_RANGES;

export interface TargetProgress {
  valueText: string;
  /** 'rounded-up': the value displays as the target but lies below it. */
  status: 'below' | 'rounded-up' | 'reached';
}

export const NO_HEART_RATE_LABEL = 'no HR data';

export function formatProtocolValue(value: number): string {
  return formatDecimal(value, 1);
}

/** Without samples the minutes are unknown, not 0. */
export function formatZoneMinutes(minutes: number, hasHeartRateSamples: boolean): string {
  return hasHeartRateSamples ? `${formatProtocolValue(minutes)} min` : NO_HEART_RATE_LABEL;
}

export function getTargetProgress(value: number, target: number): TargetProgress {
  const valueText = formatProtocolValue(value);
  if (isAtLeast(value, target)) return { valueText, status: 'reached' };
  return { valueText, status: valueText === String(target) ? 'rounded-up' : 'below' };
}
