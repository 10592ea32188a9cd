export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface PhotoFile {
  fileName: string;
  /** Epoch ms. */
  modifiedAt: number;
}

/** The private photo directory. Files are addressed by name: its path can change on an update. */
export interface PhotoDirectory {
  /** Moves the file at `temporaryPath` into the directory. On failure no file is left behind. */
  saveFile(temporaryPath: string, fileName: string): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Includes, under an arbitrary name, a photo that a killed process captured and did not save. */
  listFiles(): Promise<PhotoFile[]>;
  getFileUri(fileName: string): string;
}
