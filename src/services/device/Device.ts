export interface Device {
  /** Sets the colour scheme of the system's own UI inside the app: pickers, keyboard, menus. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** Names this phone in the owner's list of connected phones. */
  getName(): string;
  getAppVersion(): string;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(tag: string): () => void;
}
