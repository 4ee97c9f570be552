const PRESET = 'module:@react-native/babel-preset'

/**
 * These stay ES modules, so that the bundler can remove their unused exports. The rest becomes
 * CommonJS: tcp-socket and quick-crypto mix `export` with `module.exports`, and Reanimated's
 * worklets capture their imports in load order, which tree shaking can change.
 */
const TREE_SHAKEN_PATHS = [
  /[\\/](apps[\\/]mobile|packages[\\/]shared)[\\/]src[\\/]/,
  /node_modules[\\/](@react-navigation|date-fns|lucide-react-native|zod|zustand)[\\/]/,
  /node_modules[\\/]react-native-(gesture-handler|screens|svg|vision-camera)[\\/]/,
]

module.exports = (api) => ({
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      test: TREE_SHAKEN_PATHS,
      // Jest runs only CommonJS.
      presets: [[PRESET, { disableImportExportTransform: !api.env('test') }]],
    },
  ],
})
