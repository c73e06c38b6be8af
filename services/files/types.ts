export interface PickedFile {
  /** Known before the file is read, so one past a limit is refused at once. */
  bytes: number;
  text(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface Files {
  /** Lets the user choose a file and hands it to `read`. Null if they chose none. */
  pick<Result>(read: (file: PickedFile) => Promise<Result>): Promise<Result | null>;
  /** Opens the system's "save as"; a browser downloads. False if the user cancelled. */
  save(file: OutgoingFile): Promise<boolean>;
  /** Opens the share sheet, which never says what became of the file. A browser has none. */
  share?(file: OutgoingFile): Promise<void>;
  /** Opens the system's print dialog, which also saves a PDF. Cancelling it is no error. */
  print(html: string): Promise<void>;
  /** Deletes the copies that sharing and picking left in the cache. */
  clearCache(): Promise<void>;
  /** Asks the platform not to evict the app's data. Only a browser would. */
  keepStorage(): Promise<void>;
}
