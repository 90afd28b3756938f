/** A multipart file part: a file's URI on a phone, a Blob elsewhere. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

/** One directory of immutable files. Names are relative, since an update can move the directory. */
export interface FileStore {
  /** Either writes the whole file or leaves none. */
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  readFile(name: string): Promise<Uint8Array>;
  hasFile(name: string): Promise<boolean>;
  /** Does nothing if the file is missing. */
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
  /** Returns a URI for `<Image>`. It must not be stored. */
  getUri(name: string): Promise<string>;
  getUploadPart(name: string, mimeType: string): Promise<UploadPart>;
}
