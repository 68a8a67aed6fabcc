import { relative, resolve } from 'node:path';
import type { Problems } from './projectFiles.mjs';

const NEVER_ON_A_PHONE =
  /^(bench|dev|scripts|server|test|web)\/|^(?!node_modules\/).*\.test\.tsx?$/;

export interface Bundle {
  code: string;
  /** Every file that went into it, from its source map. */
  sources: string[];
}

export function* bundleProblems(root: string, bundle: Bundle, logins: string[]): Problems {
  const sources = bundle.sources.map(source => relative(root, resolve(root, source)));
  // If the map's paths ever changed shape, the next check would pass whatever was inside.
  if (!sources.includes('App.tsx')) yield 'The source map does not list App.tsx';
  for (const source of sources) if (NEVER_ON_A_PHONE.test(source)) yield `${source} is inside`;
  for (const login of logins)
    if (bundle.code.includes(login)) yield `The test login ${login} is inside`;
}
