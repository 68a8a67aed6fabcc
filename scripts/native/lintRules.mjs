import { textInsideText } from './textInsideText.mjs';

// tsconfig.phone.json already refuses the browser's globals and newer methods. These get past it,
// because some libraries bring Node's types with them.
const MISSING_GLOBALS = ['Buffer', 'crypto', 'process', 'structuredClone', 'TextDecoder'];
const MISSING_STATICS = { AbortSignal: ['abort', 'any', 'timeout'], URL: ['canParse', 'parse'] };
const LOCALE_METHODS = [
  'localeCompare',
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
];

const MISSING = 'A phone lacks it.';
const VARIES = 'Its results vary from phone to phone. Use domain/ or locales/.';

/** Catches what works in a browser but not on a phone. */
export const phoneRules = [
  {
    files: ['App.tsx', '{domain,locales,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: VARIES },
        ...MISSING_GLOBALS.map(name => ({ name, message: MISSING })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'throwIfAborted', message: MISSING },
        ...LOCALE_METHODS.map(property => ({ property, message: VARIES })),
        ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
          properties.map(property => ({ object, property, message: MISSING })),
        ),
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    languageOptions: { parserOptions: { project: 'tsconfig.phone.json' } },
    plugins: { phone: { rules: { 'text-inside-text': textInsideText } } },
    rules: { 'phone/text-inside-text': 'error' },
  },
];
