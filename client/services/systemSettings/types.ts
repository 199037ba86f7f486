export interface SystemSettings {
  /** Opens the system screen on which read access to health data is granted. */
  openHealthSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  /** React hook that returns the system text size multiplier; 1 is the default size. */
  useFontScale(): number;
}
