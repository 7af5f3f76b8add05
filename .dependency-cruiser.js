const NATIVE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-image-picker',
  'react-native-permissions',
  '@react-native-community/netinfo',
  'react-native-keychain',
  'react-native-share',
];

const FORBIDDEN_IMPORTS = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'production-code-imports-no-dev-code',
    from: {},
    to: { path: '^(dev|e2e|__tests__|server/(dev|test|bench))/' },
  },
  { name: 'app-imports-no-server-code', from: { pathNot: '^server/' }, to: { path: '^server/' } },
  {
    name: 'shared-imports-no-feature',
    from: { path: '^src/shared/' },
    to: { path: '^src/(app|features)/' },
  },
  {
    name: 'features-import-no-app-code',
    from: { path: '^src/features/' },
    to: { path: '^src/app/' },
  },
  {
    name: 'features-are-imported-through-their-index',
    from: { path: '^src/(app|features/[^/]+)/' },
    to: { path: '^src/features/', pathNot: ['^src/$1/', '^src/features/[^/]+/index\\.ts$'] },
  },
  {
    name: 'native-modules-are-imported-by-adapters',
    from: { pathNot: '^src/shared/infrastructure/device/' },
    to: { path: `node_modules/(${NATIVE_MODULES.join('|')})/` },
  },
  {
    name: 'server-base-layers-import-no-modules',
    from: { path: '^server/src/(common|database|gateways)/' },
    to: { path: '^server/src/(modules|plugins|jobs)/' },
  },
  {
    name: 'server-modules-import-no-routes-or-jobs',
    from: { path: '^server/src/modules/' },
    to: { path: '^server/src/(jobs/|.*routes\\.ts$)' },
  },
  {
    name: 'only-routes-import-plugins',
    from: { path: '^server/src/(modules|jobs)/', pathNot: 'routes\\.ts$' },
    to: { path: '^server/src/plugins/' },
  },
  {
    name: 'queries-import-no-transactions',
    from: { path: '^server/src/modules/.*/queries\\.ts$' },
    to: { path: '^server/src/database/building-transaction\\.ts$', reachable: true },
  },
];

module.exports = {
  forbidden: FORBIDDEN_IMPORTS.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^src/.*/(tests|generated)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
