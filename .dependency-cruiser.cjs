const TEST = '\\.test\\.ts$';

const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-background-fetch',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
].map(name => `node_modules/${name}/`);

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'domain-imports-only-zod',
      { path: '^domain/', pathNot: TEST },
      { pathNot: ['^domain/', 'node_modules/zod/'] },
    ),
    forbid('server-never-imports-the-app', { path: '^server/' }, { path: '^(src|web)/' }),
    forbid('app-never-imports-the-server', { path: '^(src/|web/|App)' }, { path: '^server/' }),
    forbid('phone-never-imports-the-browser', { path: '^(src/|App|index)' }, { path: '^web/' }),
    forbid(
      'shipping-code-stands-alone',
      { path: '^((domain|locales|server|src|web)/|App|index)', pathNot: TEST },
      { path: '^(bench|dev|scripts|test)/' },
    ),
    forbid(
      'only-the-phone-entry-takes-native-adapters',
      { pathNot: '^(index\\.js|src/device/native/)' },
      { path: '^src/device/native/' },
    ),
    forbid(
      'native-libraries-stay-in-their-adapters',
      { pathNot: '^src/device/native/' },
      { path: NATIVE_LIBRARIES },
    ),
    forbid(
      'screens-call-hooks',
      { path: '^src/(screens|components)/' },
      { path: ['node_modules/axios/', '^src/api/httpClient', '^src/api/[^/]+/requests'] },
    ),
    forbid(
      'ui-knows-no-data',
      { path: '^src/components/ui/' },
      { path: '^src/(api|device|navigation|redux|runtime|screens|sync)/' },
    ),
    forbid(
      'screens-import-routes-not-navigators',
      { path: '^src/screens/' },
      { path: '^src/navigation/', pathNot: '^src/navigation/routes' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(android|ios|dist|\\.dev|test-results|vendor)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
