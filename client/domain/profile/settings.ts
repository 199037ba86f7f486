/** Every time is a UTC ISO timestamp. */
export interface Settings {
  healthImport: boolean;
  notify: boolean;
  protocolOn: boolean;
  protocolSessionTarget: number;
  protocolZoneMinTarget: number;
  lastImportAnchor: string | null;
  /** The last successful import. */
  lastImportAt: string | null;
  /** True from a heart-rate correction until an import has recalculated the zone minutes. */
  hrCorrectionPending: boolean;
  /** True once `notify` has been set, so that connecting does not override it. */
  isNotifyChosen: boolean;
  /** True once an unfinished backfill has sent its summary notification. */
  isBackfillSummarized: boolean;
  lastReconciliationAt: string | null;
  /** The first failed import since the last successful one. */
  importFailingSince: string | null;
  silenceHintDismissedAt: string | null;
  /** The user's weekly total before they set a target. */
  startingLevelMetH: number | null;
  lastBackupAt: string | null;
  backupReminderDismissedAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  healthImport: false,
  notify: false,
  protocolOn: false,
  protocolSessionTarget: 2,
  protocolZoneMinTarget: 20,
  lastImportAnchor: null,
  lastImportAt: null,
  hrCorrectionPending: false,
  isNotifyChosen: false,
  isBackfillSummarized: false,
  lastReconciliationAt: null,
  importFailingSince: null,
  silenceHintDismissedAt: null,
  startingLevelMetH: null,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
};
