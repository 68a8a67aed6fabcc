import { FILE_BYTES } from '../exchange';
import type { HttpClient } from '../httpClient';

export const getPhoto = (http: HttpClient, objectKey: string, size: string) =>
  http.request(
    { url: `/photos/${objectKey}`, params: { size }, fileType: 'image/jpeg' },
    FILE_BYTES,
  );
