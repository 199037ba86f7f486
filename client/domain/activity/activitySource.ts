import type { Activity } from './activities';

/** The factor already applied to Older Adult rows of the activity asset to give standard METs. */
export const OLDER_ADULT_CONVERSION = '× 2.7 ÷ 3.5';

/** Gives "Compendium 2024 Adult, code 17160". */
export function formatActivitySource({ edition, compendiumCode }: Activity): string {
  if (edition === null) return 'This app’s own value';
  const editionName = edition.replace('(converted)', `(converted: ${OLDER_ADULT_CONVERSION})`);
  return `Compendium ${editionName}, code ${compendiumCode}`;
}
