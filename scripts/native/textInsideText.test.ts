import { RuleTester } from 'eslint';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parser } from 'typescript-eslint';
import { afterAll, describe, test } from 'vitest';
import { textInsideText } from './textInsideText.mjs';

const folder = mkdtempSync(join(tmpdir(), 'tidemark-lint-test-'));
const filename = join(folder, 'Screen.tsx');
writeFileSync(filename, '');
writeFileSync(
  join(folder, 'tsconfig.json'),
  '{"compilerOptions": {"strict": true, "lib": ["es5"]}}',
);
afterAll(() => rmSync(folder, { recursive: true }));

const PROPS = 'note: string, total: number, isOpen: boolean, children: string | bigint | {}';
const screen = jsx => ({ name: jsx, filename, code: `(${PROPS}) => ${jsx}` });

Object.assign(RuleTester, { describe, it: test });

new RuleTester({
  languageOptions: { parser, parserOptions: { projectService: true, tsconfigRootDir: folder } },
}).run('text-inside-text', textInsideText, {
  valid: [
    '<AppText>{total} of <>{note}</></AppText>',
    '<View>\n{isOpen && <Icon />}\n{note ? <Icon /> : null}\n</View>',
    '<View label={note}>{children}{/* why */}</View>',
  ].map(screen),
  invalid: [
    '<View>Saved</View>',
    '<View><Icon /> <Icon /></View>',
    '<View>{note}</View>',
    '<View>{total && isOpen}</View>',
    '<>{note}</>',
  ].map(jsx => ({ ...screen(jsx), errors: 1 })),
});
