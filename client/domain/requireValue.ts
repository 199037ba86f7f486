/** Returns `value`, or throws an error that contains `name` when it is null or undefined. */
export function requireValue<T>(value: T | null | undefined, name: string): T {
  if (value === null || value === undefined) throw new Error(`${name} is not available`);
  return value;
}
