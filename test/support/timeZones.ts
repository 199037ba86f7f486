import { afterAll, beforeAll, describe, vi } from 'vitest';

/** Santiago changes its offset at midnight; Kolkata has a half-hour offset. */
const TIME_ZONES = ['UTC', 'America/Santiago', 'Asia/Kolkata'];

/** Sets the process time zone for the enclosing suite. */
export function setSuiteTimeZone(timeZone: string) {
  beforeAll(() => void vi.stubEnv('TZ', timeZone));
  afterAll(() => void vi.unstubAllEnvs());
}

export function describeInTimeZones(name: string, defineTests: () => void) {
  describe.each(TIME_ZONES)(`${name} in %s`, (timeZone) => {
    setSuiteTimeZone(timeZone);
    defineTests();
  });
}
