const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');
const { version } = require('./package.json');

// Xcode and Android Studio do not see a shell's variables, so the file serves them too.
const envFile = join(__dirname, '.env');
const settings = {
  ...(existsSync(envFile) && parseEnv(readFileSync(envFile, 'utf8'))),
  ...process.env,
};

/** What is written into a phone's bundle when it is built. */
module.exports = {
  serverUrl: settings.TIDEMARK_SERVER_URL?.trim().replace(/\/+$/, '') || null,
  version,
};
