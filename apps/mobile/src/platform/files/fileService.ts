export interface PickedFile {
  name: string;
  sizeBytes: number;
  read(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The same type, as iOS names it. */
  uti: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileService {
  /** Null when the sailor picks nothing. */
  pick(): Promise<PickedFile | null>;
  /** Opens a file that another app has handed over. */
  openUri(uri: string): Promise<PickedFile>;
  share(file: OutgoingFile): Promise<void>;
}
