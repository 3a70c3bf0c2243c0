export interface PickedDocument {
  /** A temporary copy. Take it with `FileStore.moveFromUri`; the user's own file stays. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /**
   * Returns null when the user cancels. Every file can be picked, because storage providers report
   * unreliable content types, so the caller checks the content.
   */
  pickDocument(): Promise<PickedDocument | null>;
}
