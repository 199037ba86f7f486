import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';

import { createBackup, recordSentBackup } from '@/usecases/backup/createBackup';
import { readBackup } from '@/usecases/backup/readBackup';

import {
  BACKUP_FIXTURE_PATH,
  createNewInstallation,
  PASSWORD,
  RAW_KEY_PASSWORD,
} from './backupHelpers';
import { PAGE_BYTE_COUNT } from '../../db/pages';
import { createPickedFile } from '../../support/testBackupFiles';
import { createTestContext } from '../../support/testContext';
import { readSettings } from '../import/importHelpers';

const SWIM = { start: '2027-01-05T09:00:00+00:00', activityType: 'swimming' };

describe('createBackup', () => {
  it('writes one file with no readable text, and records its date once it is sent', async () => {
    const context = await createTestContext({ workouts: [SWIM] });
    await createBackup(context, RAW_KEY_PASSWORD);
    const file = await createBackup(context, PASSWORD);
    expect(readdirSync(context.directory, { recursive: true }).sort()).toEqual([
      'Backup',
      join('Backup', file.fileName),
      'briskweek.db',
      'key',
    ]);
    expect(readFileSync(file.uri, 'latin1')).not.toMatch(/swimming|SQLite format|workouts/);

    expect((await readSettings(context)).lastBackupAt).toBeNull();
    await recordSentBackup(context, file);
    expect((await readSettings(context)).lastBackupAt).toBe('2027-01-07T12:00:00.000Z');
  });

  it.each(['', '1234567', '  1234567  ', '😀😀😀😀', '\0'.repeat(8)])(
    'rejects the password %j',
    async (password) => {
      await expect(createBackup(createNewInstallation(), password)).rejects.toThrow('at least 8');
    },
  );

  it.each([
    ["'; DETACH backup; --", "'; DETACH backup; --", undefined],
    ['12345678', '12345678', undefined],
    ['“cafe\u0301”—it’s ', `"caf\u00e9"--it's`, undefined],
    ['password 😀', 'password 😁', 'wrong-password'],
  ])(
    'with the password %j, opened with %j, gives the error %s',
    async (password, typedPassword, expectedError) => {
      const context = await createTestContext();
      const { uri } = await createBackup(context, password);
      expect((await readBackup(context, createPickedFile(uri), typedPassword)).error).toBe(
        expectedError,
      );
    },
  );
});

describe('readBackup', () => {
  it.each([
    ['an empty file', 'foreign', (bytes) => bytes.subarray(0, 0)],
    ['a file truncated inside a page', 'foreign', (bytes) => bytes.subarray(0, -100)],
    ['a file without its last page', 'corrupt', (bytes) => bytes.subarray(0, -PAGE_BYTE_COUNT)],
    ['a corrupt page', 'corrupt', (bytes) => bytes.fill(0, PAGE_BYTE_COUNT, PAGE_BYTE_COUNT + 8)],
    ['a PDF', 'foreign', () => Buffer.from('%PDF-1.7')],
    ['random pages', 'wrong-password', () => randomBytes(2 * PAGE_BYTE_COUNT)],
  ])('reports %s as %s and creates no database', async (_, expectedError, changeBytes) => {
    const context = createNewInstallation();
    const path = join(context.directory, 'picked');
    writeFileSync(path, changeBytes(readFileSync(BACKUP_FIXTURE_PATH)));
    expect((await readBackup(context, createPickedFile(path), PASSWORD)).error).toBe(expectedError);
    expect(readdirSync(context.directory)).toEqual(['picked']);
  });

  it('does not open a file over 200 MB', async () => {
    const file = { byteCount: 200_003_584, openDatabase: vi.fn() };
    expect((await readBackup(createNewInstallation(), file, PASSWORD)).error).toBe('too-large');
    expect(file.openDatabase).not.toHaveBeenCalled();
  });
});
