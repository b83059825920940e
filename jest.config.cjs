const support = '<rootDir>/e2e/native/support';

// Libraries that publish only ES modules or JSX, and so need Babel.
const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [transformer, { caller }] = preset.transform[scripts];
  return {
    ...preset,
    roots: ['<rootDir>/e2e/native'],
    testMatch: ['**/*.native.js'],
    testEnvironment: `${support}/environment.cjs`,
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [`${support}/setup.js`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The phone's build of axios needs XMLHttpRequest, which has no network here.
      '^axios$': require.resolve('axios'),
      '^\\./chunks/\\w+$': `${support}/requireScreen.js`,
    },
    transform: {
      ...preset.transform,
      [scripts]: [
        transformer,
        {
          caller: { ...caller, supportsReactCompiler: true },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`, '\\.cjs$'],
  };
}

module.exports = {
  projects: [project('android'), project('ios')],
  maxWorkers: 2,
  // The first test of a cold run also waits for Babel to translate React Native.
  testTimeout: 120_000,
};
