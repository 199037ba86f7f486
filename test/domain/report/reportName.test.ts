import { describe, expect, it } from 'vitest';

import { parseReportName } from '@/domain/report/reportName';

describe('parseReportName', () => {
  it.each([
    ['   ', ''],
    [' Ann\n\tO’Brien\u0000 ', 'Ann O’Brien'],
    ['𠮷'.repeat(80), '𠮷'.repeat(80)],
    ['e\u0301'.repeat(80), 'é'.repeat(80)],
  ])('accepts case %#', (text, expected) => {
    expect(parseReportName(text)).toEqual({ ok: true, value: expected });
  });

  it('refuses 81 characters', () => {
    expect(parseReportName('a'.repeat(81))).toEqual({
      ok: false,
      error: 'Enter a name of up to 80 characters. This one has 81.',
    });
  });
});
