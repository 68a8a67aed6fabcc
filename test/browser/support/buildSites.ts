import { join } from 'node:path';
import { buildDevSite } from '../../../dev/builtSite';
import { buildOffice } from '../../../scripts/buildOffice';
import { buildInstallation } from '../../support/installation';

/** What `npm run build` makes, and beside it the dev entry as a production build. */
export default async function buildSites() {
  const { folder, remove } = await buildInstallation();
  process.env.INSTALLATION = folder;
  await buildOffice(join(folder, 'dist/office'));
  await buildDevSite(join(folder, 'phone'));
  return remove;
}
