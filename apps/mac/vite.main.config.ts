import { defineConfig } from 'vite'

export default defineConfig({
  build: { ssr: 'src/main/main.ts', outDir: 'dist/main' },
  ssr: {
    noExternal: true,
    // koffi is a native module. The last two are optional native add-ons that ws works without.
    external: ['electron', 'koffi', 'bufferutil', 'utf-8-validate'],
  },
})
