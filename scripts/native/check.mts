import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/logins';
import { bundleProblems } from './bundle';
import { autolinkingProblems, codegenProblems } from './libraries';
import { PROJECT_CHECKS, problemsFrom } from './projectChecks';
import { openProject, type Problems } from './projectFiles.mjs';
import { buildTools, PLATFORMS } from './tools';

function report(title: string, check: () => Problems) {
  const problems = problemsFrom(check);
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${title}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const project = openProject(process.cwd());
const scratch = mkdtempSync(join(tmpdir(), 'tidemark-native-'));
const tools = buildTools(project, scratch);
const logins = [TEST_PASSWORD, ...TEST_LOGINS.map(login => login.email)];

for (const [title, check] of Object.entries(PROJECT_CHECKS)) report(title, () => check(project));
report('Autolinking', () => autolinkingProblems(project, tools.autolink()));
for (const platform of PLATFORMS) {
  report(`Codegen for ${platform}`, () => codegenProblems(project, tools.generateCode(platform)));
  report(`Release bundle for ${platform}, compiled by Hermes`, () =>
    bundleProblems(project.root, tools.compileBundle(platform), logins),
  );
}
rmSync(scratch, { recursive: true });
