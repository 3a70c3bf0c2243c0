export type SharedFileType = 'zip' | 'pdf' | 'm4a';

export interface SharedFile {
  /** From `FileStore.getUri`. The recipient sees the last segment of the path as the name. */
  uri: string;
  type: SharedFileType;
  /** The file's name, which Android shows as the title of the share sheet. */
  name: string;
}

/** The system share sheet. Both calls also resolve when the user dismisses the sheet. */
export interface Sharing {
  /** The receiving app may read the file after this resolves, so it must stay in place. */
  shareFile(file: SharedFile): Promise<void>;
  /** Put a link inside `message`: Android has no separate field for one. */
  shareText(message: string): Promise<void>;
}
