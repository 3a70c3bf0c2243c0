export interface Device {
  getAppVersion(): string;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(tag: string): () => void;
}
