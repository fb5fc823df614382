const TEST_FILE = '\\.test\\.tsx?$';

/** Libraries that throw without their native module. */
const NATIVE_LIBRARIES = [
  '@op-engineering/op-sqlite',
  '@react-native-(clipboard|community|documents|ml-kit)',
  '@sayem314/react-native-keep-awake',
  'react-native-(blob-util|config|document-scanner-plugin|get-random-values|iap|image-picker)',
  'react-native-(keychain|localize|notify-kit|pdf-renderer|permissions|share)',
];

/** @type {import('dependency-cruiser').IForbiddenRuleType[]} */
const rules = [
  { name: 'no-cycle', from: {}, to: { circular: true } },
  {
    name: 'source-imports-no-stand-in',
    from: { path: '/src/', pathNot: TEST_FILE },
    to: { path: ['^(apps|packages)/[^/]+/(dev|test|bench)/', TEST_FILE] },
  },
  {
    name: 'source-imports-no-other-app',
    from: { path: '^((?:apps|packages)/[^/]+)/src/', pathNot: TEST_FILE },
    to: { path: '^apps/', pathNot: '^$1/' },
  },
  {
    name: 'phone-code-imports-no-node-module',
    from: { path: '^(apps/mobile|packages/domain)/src/', pathNot: TEST_FILE },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'infrastructure-imports-no-feature',
    from: { path: '^apps/[^/]+/src/[^/]+/', pathNot: ['/src/(app|features)/', TEST_FILE] },
    to: { path: '^apps/[^/]+/src/(app|features)/' },
  },
  {
    name: 'only-adapters-import-native-code',
    from: { path: '^apps/mobile/src/', pathNot: '/platform/native/' },
    to: {
      path: [
        '^apps/mobile/(modules|src/platform/native)/',
        ...NATIVE_LIBRARIES.map((name) => `node_modules/${name}/`),
      ],
    },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
