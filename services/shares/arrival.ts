export interface ArrivingFile {
  uri: string;
  name: string | null;
  mimeType?: string;
}

/** One use of the share sheet, a share link or the file picker. */
export interface Arrival {
  text: string;
  files: ArrivingFile[];
  /** Lets the system forget it. Until then it would arrive again at the next launch. */
  release(): void;
}
