export interface SystemSettings {
  /**
   * Opens the system screen on which read access to health data is granted, or the health store's
   * app store listing when it is missing or out of date.
   */
  openHealthSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  /** Returns the device's locale at launch, such as "en-GB" or "en_US@rg=gbzzzz". */
  getLocale(): string;
  /** React hook that returns the system text size multiplier; 1 is the default size. */
  useFontScale(): number;
}
