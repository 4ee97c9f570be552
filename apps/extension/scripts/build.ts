// Usage: tsx scripts/build.ts [OUTPUT_DIRECTORY]
import { cpSync, rmSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { build, type InlineConfig } from 'vite'
import { BACKGROUND_SCRIPT_FILE, CONTENT_SCRIPT_FILE, POPUP_FILE } from '../src/file-names'
import { manifests } from './manifest'

const rootDirectory = fileURLToPath(new URL('..', import.meta.url))
const outputDirectory = resolve(process.argv[2] ?? join(rootDirectory, 'dist'))
const chromeDirectory = join(outputDirectory, 'chrome')
const safariDirectory = join(outputDirectory, 'safari')
const commonConfig: InlineConfig = { root: rootDirectory, configFile: false, logLevel: 'warn' }

await build({
  ...commonConfig,
  plugins: [react()],
  build: {
    outDir: chromeDirectory,
    emptyOutDir: true,
    modulePreload: false,
    rolldownOptions: {
      input: {
        background: join(rootDirectory, 'src/background/main.ts'),
        popup: join(rootDirectory, POPUP_FILE),
      },
      output: {
        entryFileNames: ({ name }) =>
          name === 'background' ? BACKGROUND_SCRIPT_FILE : '[name].js',
      },
    },
  },
})

// A content script cannot be an ES module, so it is built apart.
await build({
  ...commonConfig,
  publicDir: false,
  build: {
    outDir: chromeDirectory,
    emptyOutDir: false,
    rolldownOptions: {
      input: join(rootDirectory, 'src/content/main.ts'),
      output: { format: 'iife', entryFileNames: CONTENT_SCRIPT_FILE },
    },
  },
})

rmSync(safariDirectory, { recursive: true, force: true })
cpSync(chromeDirectory, safariDirectory, { recursive: true })
for (const [browserName, manifest] of Object.entries(manifests)) {
  const browserDirectory = join(outputDirectory, browserName)
  writeFileSync(join(browserDirectory, 'manifest.json'), JSON.stringify(manifest, null, 2))
  console.log(`Built ${browserDirectory}`)
}
