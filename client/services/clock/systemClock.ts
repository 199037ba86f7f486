import type { Clock } from './types';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
