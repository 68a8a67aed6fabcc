import { runCommand } from '../server/runCommand';
import { buildOffice } from './buildOffice';
import { buildServer } from './buildServer';

runCommand(async () => {
  await buildServer('dist/server');
  await buildOffice('dist/office');
  console.log('Built dist/. Run it with npm start.');
});
