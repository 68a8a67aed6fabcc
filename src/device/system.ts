import type { NamedFile } from './files';

export interface ChosenFile {
  uri: string;
  name: string;
}

export interface SystemActions {
  openSettings(): Promise<void>;
  dial(number: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** The share sheet on a phone and a download in a browser. Backing out is not a failure. */
  share(files: NamedFile[]): Promise<void>;
  /** Null where there is no file chooser. Resolves with null when the user backs out. */
  chooseFile: ((extensions: string[]) => Promise<ChosenFile | null>) | null;
}
