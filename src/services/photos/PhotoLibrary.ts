/** The system photo picker, which needs no permission. URIs name temporary, unprocessed files. */
export interface PhotoLibrary {
  /** Returns null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Returns, once, the photo that was picked while Android had destroyed the app's activity. */
  takePendingPhoto(): Promise<string | null>;
}
