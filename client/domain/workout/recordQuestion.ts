/** Identifies a workout by its id, or an import notice by its external id. */
export interface RecordReference {
  kind: 'workout' | 'notice';
  id: string;
}
