import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { setDeviceLocale } from '@/domain/calendar/region';
import { deviceReportExporter as exporter } from '@/services/reportExporter/deviceReportExporter';

import { createAppSandbox, File, Paths } from '../fakes/fakeFileSystem';

vi.mock('expo-file-system', () => import('../fakes/fakeFileSystem'));
vi.mock('expo-print', () => ({ printToFileAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn(async () => {}) }));

const FILE_NAME = 'Briskweek report 2027-01-07.pdf';
const A4 = { width: 595, height: 842 };
const US_LETTER = { width: 612, height: 792 };

function listCachedPdfs() {
  return readdirSync(Paths.cache.path, { recursive: true })
    .filter((path) => path.endsWith('.pdf'))
    .map((path) => basename(path));
}

beforeEach(() => {
  vi.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
    mkdirSync(dirname(file.path), { recursive: true });
    writeFileSync(file.path, html);
    return { uri: file.uri, numberOfPages: 1 };
  });
  return createAppSandbox();
});
afterEach(() => vi.restoreAllMocks());

it('names the PDF and replaces an earlier one of the same name', async () => {
  await exporter.createPdf('first', FILE_NAME);
  const uri = await exporter.createPdf('second', FILE_NAME);
  expect(listCachedPdfs()).toEqual([FILE_NAME]);
  expect(readFileSync(new URL(uri), 'utf8')).toBe('second');
});

it.each([
  ['en-GB', A4],
  ['en-AU', A4],
  ['en', A4],
  ['ca-ES', A4],
  ['sv-SE', A4],
  ['en-GB-u-ca-gregory', A4],
  ['en-US', US_LETTER],
  ['en_US', US_LETTER],
  ['fr-CA', US_LETTER],
  ['zh-Hans-US', US_LETTER],
  ['es-MX-u-hc-h23', US_LETTER],
])('prints for locale %s on %o, whatever the system text size', async (locale, paperSize) => {
  setDeviceLocale(locale);
  await exporter.createPdf('report', FILE_NAME);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'report',
    textZoom: 100,
    ...paperSize,
  });
});

it('rejects when the library resolves without a URI, as one iOS failure path does', async () => {
  vi.mocked(printToFileAsync).mockResolvedValueOnce({});
  await expect(exporter.createPdf('report', FILE_NAME)).rejects.toThrow(TypeError);
});

it('shares the file as a PDF', async () => {
  const uri = await exporter.createPdf('report', FILE_NAME);
  await exporter.sharePdf(uri);
  expect(shareAsync).toHaveBeenLastCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('rejects and keeps the file when sharing is unavailable', async () => {
  const uri = await exporter.createPdf('report', FILE_NAME);
  vi.mocked(shareAsync).mockRejectedValueOnce(new Error('unavailable'));
  await expect(exporter.sharePdf(uri)).rejects.toThrow('unavailable');
  expect(listCachedPdfs()).toEqual([FILE_NAME]);
});

it('deletes every PDF, including one that was never renamed', async () => {
  await exporter.createPdf('report', FILE_NAME);
  await printToFileAsync({ html: 'interrupted export' });
  await exporter.deletePdfs();
  expect(listCachedPdfs()).toEqual([]);
  await expect(exporter.deletePdfs()).resolves.toBeUndefined();
});
