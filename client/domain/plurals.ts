/** Gives "1 workout" or "3 workouts". `noun` must take a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
