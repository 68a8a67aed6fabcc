import { androidProblems } from './android';
import { identityProblems } from './identity';
import { iosProblems } from './ios';
import { libraryPermissionProblems, patchProblems } from './libraries';
import type { Problems, Project } from './projectFiles.mjs';
import { xcodeProjectProblems } from './xcodeProject';

/** The checks that only read files. */
export const PROJECT_CHECKS: Record<string, (project: Project) => Problems> = {
  Identity: identityProblems,
  'Android manifest and resources': androidProblems,
  'Permissions that libraries add': libraryPermissionProblems,
  'iOS property lists and images': iosProblems,
  'Xcode project': xcodeProjectProblems,
  Patches: patchProblems,
};

/** A check that cannot finish has found a problem too. */
export function problemsFrom(check: () => Problems): string[] {
  const problems = [];
  try {
    for (const problem of check()) problems.push(problem);
  } catch (error) {
    problems.push(error instanceof Error ? error.message : String(error));
  }
  return problems;
}
