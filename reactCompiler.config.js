const { readFileSync } = require('node:fs');
const { relative } = require('node:path');

const WITH_REACT = /^src[\\/](api|components|hooks|navigation|screens|text)[\\/]/;

// react-hook-form changes its objects in place, which memoised code would not notice.
const sources = file =>
  WITH_REACT.test(relative(__dirname, file)) &&
  !readFileSync(file, 'utf8').includes("from 'react-hook-form'");

/** React Compiler as a Babel plugin, so that phones and browsers run the same compiled code. */
module.exports = ['react-compiler', { sources }];
