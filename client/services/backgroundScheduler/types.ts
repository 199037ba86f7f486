/** One periodic task, which the operating system runs at times of its choice. */
export interface BackgroundScheduler {
  /**
   * Call during evaluation of the entry module: a background launch mounts no React tree.
   * `runTask` resolves true on success. It must not reject: the library would log the error.
   */
  defineTask(runTask: () => Promise<boolean>): void;
  /** Idempotent. */
  registerTask(): Promise<void>;
  /** Idempotent. */
  unregisterTask(): Promise<void>;
}
