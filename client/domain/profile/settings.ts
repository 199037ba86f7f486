export interface Settings {
  healthImport: boolean;
  notify: boolean;
  protocolOn: boolean;
  protocolSessionTarget: number;
  protocolZoneMinTarget: number;
  lastImportAnchor: string | null;
  /** UTC ISO timestamp of the last successful import. */
  lastImportAt: string | null;
  /** True from a heart-rate correction until an import has recalculated the zone minutes. */
  hrCorrectionPending: boolean;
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
};
