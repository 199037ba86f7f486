const MAX_CAUSE_DEPTH = 4;
const NAME_PATTERN = /^[A-Za-z]{1,40}$/;
/** "PERMISSION_ERROR" (Health Connect), "ERR_KEY_CHAIN" (Expo), "SQLITE_FULL", "key-missing". */
const CODE_PATTERN = /^([A-Z][A-Z_]{1,59}|[a-z][a-z-]{1,39})$/;

/** Returns the codes of the libraries that report theirs only inside a message. */
function listMessageCodes(message: string): (string | false | undefined)[] {
  const healthKitCode = /com\.apple\.healthkit Code=(\d{1,3})\b/.exec(message)?.[1];
  return [healthKitCode && `HKError_${healthKitCode}`, /quota/i.test(message) && 'QUOTA_EXCEEDED'];
}

function filterText(value: unknown, pattern: RegExp): string | false {
  return typeof value === 'string' && pattern.test(value) && value;
}

/**
 * Reduces `error` and its causes to class names and codes, such as "ReadDeferred > HKError_6". No
 * text of a message is copied, because a message can hold health values.
 */
export function getErrorCode(error: unknown, depth = 1): string {
  const { name, code, message, cause } = Object(error) as Record<string, unknown>;
  const codes = [
    name !== 'Error' && filterText(name, NAME_PATTERN),
    filterText(code, CODE_PATTERN),
    ...(typeof message === 'string' ? listMessageCodes(message) : []),
  ];
  const ownCode = codes.filter(Boolean).join(' ') || 'Error';
  return cause && depth < MAX_CAUSE_DEPTH
    ? `${ownCode} > ${getErrorCode(cause, depth + 1)}`
    : ownCode;
}
