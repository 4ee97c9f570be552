import { createRequire } from 'node:module'
import { dirname } from 'node:path'
import { platformAndroid } from '@rock-js/platform-android'
import { platformIOS } from '@rock-js/platform-ios'
import { pluginRepack } from '@rock-js/plugin-repack'

const require = createRequire(import.meta.url)
// The Re.Pack plugin does not pass Rock's own reactNativePath on, and the dev server needs it.
const reactNativePath = dirname(require.resolve('react-native/package.json'))

export default {
  bundler: pluginRepack({ reactNativePath }),
  platforms: { ios: platformIOS(), android: platformAndroid() },
  remoteCacheProvider: null,
}
