import { readFileSync, writeFileSync } from 'node:fs';

export const PAGE_BYTE_COUNT = 4096;

/** `pageNumber` counts from 1, as in SQLite. A negative number counts from the end of the file. */
export function flipPageBit(path: string, pageNumber: number) {
  const bytes = readFileSync(path);
  const pageIndex = pageNumber > 0 ? pageNumber - 1 : bytes.length / PAGE_BYTE_COUNT + pageNumber;
  bytes[pageIndex * PAGE_BYTE_COUNT + 2000] ^= 1;
  writeFileSync(path, bytes);
}

/** Returns the root page number of the table or index `name`. */
export async function readRootPage({ storage }, name: string) {
  const sql = `SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`;
  return (await storage.read((orm) => orm.values(sql)))[0][0];
}
