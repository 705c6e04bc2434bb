export type LocalFile = { uri: string; name: string; contentType: string };

/** `size` is null when the picker does not report it. */
export type PickedFile = LocalFile & { size: number | null };

export type FileSource = 'camera' | 'photos' | 'documents';

export type PickOptions = { maxCount: number; imagesOnly: boolean };

export type FileAdapter = {
  /** Returns no files when the user cancels. */
  pickFiles(source: FileSource, options: PickOptions): Promise<PickedFile[] | 'denied'>;
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Saves the reply's body under `name`, whatever its status. Rejects when no reply arrives. */
  downloadFile(request: {
    url: string;
    headers: Record<string, string>;
    name: string;
  }): Promise<{ status: number; uri: string }>;
  /** Returns the URI of a new temporary file. */
  writeTextFile(name: string, text: string): Promise<string>;
  /** Opens the system sheet that views, saves or sends the file. */
  shareFile(file: LocalFile): Promise<void>;
  /** Deletes downloaded and picked files, and cached images. */
  clearCache(): Promise<void>;
};
