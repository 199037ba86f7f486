export const MIN_PASSWORD_LENGTH = 8;

/**
 * Returns the text that keys a backup, so it is part of the file format. Keyboards encode accents
 * differently and add a space after a suggestion. iOS substitutes quotes and dashes while the
 * password is visible, and would end the key at a NUL.
 */
export function normalizePassword(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replaceAll('—', '--')
    .trim()
    .normalize('NFC');
}

/** Counts code points, so that a plain emoji is one character. */
export function hasMinimumLength(text: string): boolean {
  return [...normalizePassword(text)].length >= MIN_PASSWORD_LENGTH;
}
