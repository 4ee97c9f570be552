import { basename, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { createServer, type Rolldown, type ViteDevServer } from 'vite'

const CACHE_DIRECTORY = fileURLToPath(new URL('../../node_modules/.vite', import.meta.url))

/** React Native libraries ship their browser variants as `.web.js`. The phone app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json']

/** Reanimated reads each worklet's dependencies from this Babel plugin's output. */
const workletsPlugin: Rolldown.Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /from 'react-native-reanimated'/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        retainLines: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      })
      return result?.code
    },
  },
}

/** Serves the HTML pages in `rootDirectory` on loopback. If `port` is taken, Vite tries the next. */
export async function startViteServer(rootDirectory: string, port = 0): Promise<ViteDevServer> {
  const server = await createServer({
    root: rootDirectory,
    cacheDir: join(CACHE_DIRECTORY, basename(rootDirectory)),
    configFile: false,
    logLevel: 'warn',
    server: { host: '127.0.0.1', port },
    plugins: [react(), workletsPlugin],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [workletsPlugin] },
    },
  })
  return server.listen()
}

export function getServerUrl(server: ViteDevServer): string {
  const url = server.resolvedUrls?.local[0]
  if (!url) throw new Error('The Vite server has no local URL')
  return url
}
