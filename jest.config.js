/** Packages that ship only ES modules, which Jest must compile to CommonJS. */
const ESM_PACKAGES =
  'birpc|nanoevents|openid-client|oauth4webapi|jose|p-queue|p-timeout|sentencex-wasm'
/** React Native packages ship untranspiled source. */
const REACT_NATIVE_PACKAGES =
  '[^/]*react-native[^/]*|@react-navigation|@sayem314|standard-navigation'

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper: { '\\.module\\.css$': 'identity-obj-proxy' },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          ['@babel/preset-react', { runtime: 'automatic' }],
          '@babel/preset-typescript',
        ],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{apps/mac,apps/extension,packages,dev,e2e}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['\\.(browser|ffi|mobile)\\.test\\.'],
    },
    { ...nodeProject, displayName: 'browser', testMatch: ['**/*.browser.test.ts'] },
    { ...nodeProject, displayName: 'ffi', testMatch: ['**/*.ffi.test.ts'] },
    {
      displayName: 'mobile',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}', '**/*.mobile.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      // The worklets plugin cannot process gesture-handler's compiled CommonJS.
      moduleNameMapper: {
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/(ReanimatedSwipeable)$':
          'react-native-gesture-handler/src/components/$1',
      },
      setupFiles: ['<rootDir>/apps/mobile/src/test-support/jest-setup.ts'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { configFile: './apps/mobile/babel.config.cjs' }],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}|${REACT_NATIVE_PACKAGES})/)`],
    },
  ],
}
