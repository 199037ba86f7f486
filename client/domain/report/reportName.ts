import { createFailure, createSuccess, type Result } from '../result';

/** In Unicode code points. */
const MAX_NAME_LENGTH = 80;

/** Returns the name on one line, possibly empty, or the message for a name that is too long. */
export function parseReportName(text: string): Result<string, string> {
  const name = text
    .normalize()
    .replace(/[\s\u0000-\u001F\u007F-\u009F]+/g, ' ')
    .trim();
  const { length } = Array.from(name);
  return length <= MAX_NAME_LENGTH
    ? createSuccess(name)
    : createFailure(`Enter a name of up to ${MAX_NAME_LENGTH} characters. This one has ${length}.`);
}
