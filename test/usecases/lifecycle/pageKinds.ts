import { createDecipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PAGE_BYTE_COUNT } from '../../db/pages';
import { getDatabasePath, getKeyPath } from '../../support/testServices';

/** SQLCipher ends each page with a 16-byte IV and a 64-byte HMAC. */
const IV_OFFSET = PAGE_BYTE_COUNT - 80;
const SALT_BYTE_COUNT = 16;
const FILE_HEADER_BYTE_COUNT = 100;
const KINDS_BY_FLAG = { 2: 'index', 10: 'index', 5: 'interior', 13: 'leaf' };

function decryptPage(bytes: Buffer, key: Buffer, pageIndex: number) {
  const page = Buffer.from(
    bytes.subarray(pageIndex * PAGE_BYTE_COUNT).subarray(0, PAGE_BYTE_COUNT),
  );
  const offset = pageIndex === 0 ? SALT_BYTE_COUNT : 0;
  createDecipheriv('aes-256-cbc', key, page.subarray(IV_OFFSET, IV_OFFSET + 16))
    .setAutoPadding(false)
    .update(page.subarray(offset, IV_OFFSET))
    .copy(page, offset);
  return page;
}

function listSchemaPageNumbers(firstPage: Buffer) {
  const header = firstPage.subarray(FILE_HEADER_BYTE_COUNT);
  if (KINDS_BY_FLAG[header[0]] === 'leaf') return [1];
  const leftChildren = Array.from({ length: header.readUInt16BE(3) }, (_, cellIndex) =>
    firstPage.readUInt32BE(header.readUInt16BE(12 + 2 * cellIndex)),
  );
  return [1, ...leftChildren, header.readUInt32BE(8)];
}

/** Returns 'schema', 'interior', 'leaf', 'index' or 'other' for each page, from its B-tree header. */
export function listPageKinds(directory: string) {
  const bytes = readFileSync(getDatabasePath(directory));
  const key = Buffer.from(readFileSync(getKeyPath(directory), 'utf8'), 'hex');
  const schemaPageNumbers = listSchemaPageNumbers(decryptPage(bytes, key, 0));
  return Array.from({ length: bytes.length / PAGE_BYTE_COUNT }, (_, pageIndex) =>
    schemaPageNumbers.includes(pageIndex + 1)
      ? 'schema'
      : (KINDS_BY_FLAG[decryptPage(bytes, key, pageIndex)[0]] ?? 'other'),
  );
}
