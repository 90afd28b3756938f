export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ShareSheet {
  /** Also resolves if the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}
