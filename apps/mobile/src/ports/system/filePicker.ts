export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
