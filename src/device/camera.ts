import type { PhotoSource } from '../../domain/schemas/photo';

/** An upright JPEG within the size limit, in a temporary file. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export type PickResult =
  // `unreadable` counts chosen files that could not be opened as pictures.
  | { status: 'picked'; pictures: Picture[]; unreadable: number }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface Camera {
  /** Asks for permission if needed. The library lets the user choose up to `limit` pictures. */
  pick(source: PhotoSource, limit: number): Promise<PickResult>;
}
