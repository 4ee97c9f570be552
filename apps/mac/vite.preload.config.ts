import { defineConfig } from 'vite'

export default defineConfig({
  build: {
    outDir: 'dist/preload',
    // A sandboxed preload script must be one CommonJS file.
    lib: { entry: 'src/main/preload.ts', formats: ['cjs'], fileName: 'preload' },
    rolldownOptions: { external: ['electron'] },
  },
})
