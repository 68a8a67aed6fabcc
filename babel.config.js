const { serverUrl, version } = require('./phone.config');
const reactCompiler = require('./reactCompiler.config');

module.exports = api => {
  if (api.env('production') && serverUrl && URL.parse(serverUrl)?.protocol !== 'https:') {
    throw new Error(`A release build needs an https:// TIDEMARK_SERVER_URL, not ${serverUrl}`);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // First, because it needs the source as it was written.
      reactCompiler,
      ['transform-define', { __TIDEMARK_SERVER_URL__: serverUrl, __TIDEMARK_VERSION__: version }],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
