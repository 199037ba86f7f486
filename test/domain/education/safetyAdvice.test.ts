import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { EXAMPLE_WEEKS } from '@/domain/education/exampleWeeks';
import {
  EMERGENCY_ADVICE,
  PRECAUTION_ADVICE,
  URGENT_ADVICE,
} from '@/domain/education/safetyAdvice';
import { SAMPLE_WEEK } from '@/domain/education/sampleWeek';

it('has the statements and sources of docs/calculations.md', () => {
  const [section] = /## Safety advice.*?\n## /s.exec(readFileSync('docs/calculations.md', 'utf8'));
  const documentedRows = [...section.matchAll(/^\| (.*?) +\|.*\| (.*?) +\|$/gm)].slice(2);

  expect(documentedRows.map(([, subject, source]) => ({ subject, source }))).toEqual(
    [EMERGENCY_ADVICE, URGENT_ADVICE, PRECAUTION_ADVICE].flatMap(({ statements }) =>
      statements.map(({ subject, source }) => ({ subject, source })),
    ),
  );
});

it('has no example week with swimming, which a central line rules out', () => {
  const examples = [...SAMPLE_WEEK, ...Object.values(EXAMPLE_WEEKS).flat()];
  expect(examples.filter(({ activityType }) => /swim|water|aqua/.test(activityType))).toEqual([]);
});
