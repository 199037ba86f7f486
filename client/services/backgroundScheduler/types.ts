/** One periodic task, which the operating system runs at times of its choice. */
export interface BackgroundScheduler {
  /** Call during evaluation of the entry module: a background launch mounts no React tree. */
  defineTask(runTask: () => Promise<void>): void;
  /** Idempotent. */
  registerTask(): Promise<void>;
  /** Idempotent. */
  unregisterTask(): Promise<void>;
}
