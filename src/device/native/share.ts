import Share from 'react-native-share';
import { SAVED_FOLDER } from '../../sync/places';
import type { NamedFile } from '../files';
import { files } from './files';

// The one folder that Android lets other apps be shown: see res/xml/shared_files.xml.
const FOLDER = `${SAVED_FOLDER}/shared`;

export async function share(chosen: NamedFile[]): Promise<void> {
  // The receiving app reads in its own time, so copies stay until the next share or sign-out.
  await files.remove(FOLDER);
  const urls: string[] = [];
  for (const [index, { path, name }] of chosen.entries()) {
    // The share sheet takes a file's name from its path.
    const copy = `${FOLDER}/${index}/${name.replaceAll('/', '-')}`;
    await files.copy(path, copy);
    urls.push(await files.uriOf(copy));
  }
  // On Android a list, even of one, hides the apps that take only single files.
  const attachments = urls.length === 1 ? { url: urls[0], type: chosen[0]?.type } : { urls };
  await Share.open({ ...attachments, failOnCancel: false });
}
