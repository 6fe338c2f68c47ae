export interface PhotoPicker {
  /** Needs no permission. Returns one temporary URI per pick, or null for a pick that cannot be read. */
  pickImages(): Promise<(string | null)[]>;
  /** Returns the temporary URI of a copy whose long edge is at most `MAX_PHOTO_EDGE_PX`. */
  compressImage(uri: string): Promise<string>;
}
