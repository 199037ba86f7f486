import type { ImportNotice } from '@/domain/import/importEntry';
import type { ImportGap } from '@/domain/import/importGap';
import type { Profile } from '@/domain/profile/profile';
import type { Settings } from '@/domain/profile/settings';
import type { WeekBreak } from '@/domain/week/weekBreak';
import type { TargetChange } from '@/domain/week/weeklyTarget';
import type { Workout } from '@/domain/workout/workout';
import type { WorkoutDraft } from '@/domain/workout/workoutDraft';

export interface UserDataLists {
  workouts: Workout[];
  deletedWorkouts: { id: string; deletedAt: string }[];
  drafts: WorkoutDraft<unknown>[];
  importNotices: ImportNotice[];
  supersededRecords: { externalId: string }[];
  importGaps: ImportGap[];
  targetChanges: TargetChange[];
  weekBreaks: WeekBreak[];
}

/** The content of one database. */
export interface UserData extends UserDataLists {
  profile: Profile | null;
  settings: Settings;
}

export interface Backup extends UserData {
  /** UTC ISO timestamp. */
  createdAt: string;
}

/** 'wrong-password' includes a foreign encrypted file, which SQLCipher cannot distinguish. */
export type BackupFailure = 'too-large' | 'foreign' | 'wrong-password' | 'corrupt' | 'newer-format';

export function listVisibleWorkouts({ workouts }: Pick<UserData, 'workouts'>): Workout[] {
  return workouts.filter(({ hidden }) => !hidden);
}
