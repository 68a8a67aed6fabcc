import { runCommand } from '../server/runCommand';
import { buildServer } from './buildServer';

runCommand(async () => {
  await buildServer('dist/server');
  console.log('Built dist/. Run it with npm start.');
});
