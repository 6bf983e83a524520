export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
  /** Deletes the temporary copy that the picker made. */
  discard(): void;
}

export interface BackupFileTransfer {
  /** Shows the share sheet for a temporary file, and deletes that file afterward. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
