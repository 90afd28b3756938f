import type {UploadPart} from './FileStore';

export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  uploadPart: UploadPart;
}

export interface DocumentPicker {
  /** Offers CSV and XLSX files. Returns null if cancelled. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}
