import activityTable from '../../../assets/activities.json';

export interface Activity {
  key: string;
  label: string;
  met: number;
  category: string;
  /** Null for `other`, whose value is the app's own default. */
  compendiumCode: string | null;
  edition: string | null;
}

export const ACTIVITIES: readonly Activity[] = activityTable;
export const WALKING_KEY = 'walking';
export const BRISK_WALK_KEY = 'brisk_walk';
export const RUNNING_KEY = 'running';
export const OTHER_KEY = 'other';

const activitiesByKey = new Map(ACTIVITIES.map((activity) => [activity.key, activity]));

export function isActivityKey(key: string): boolean {
  return activitiesByKey.has(key);
}

export function getActivity(key: string): Activity {
  const activity = activitiesByKey.get(key);
  if (!activity) throw new RangeError(`key must be in assets/activities.json, received "${key}"`);
  return activity;
}
