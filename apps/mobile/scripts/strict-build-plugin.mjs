import { fileURLToPath } from 'node:url'

const PLUGIN_NAME = 'StrictBuildPlugin'
const DEV_DIRECTORY = fileURLToPath(new URL('../../../dev/', import.meta.url))

/** Fails the build on a compilation error or a module from dev/, in Xcode and Gradle too. */
export class StrictBuildPlugin {
  apply(compiler) {
    compiler.hooks.thisCompilation.tap(PLUGIN_NAME, (compilation) => {
      compilation.hooks.finishModules.tap(PLUGIN_NAME, (modules) => {
        for (const { resource } of modules) {
          if (resource?.startsWith(DEV_DIRECTORY)) {
            compilation.errors.push(new Error(`The bundle imports a module from dev/: ${resource}`))
          }
        }
      })
    })

    // Re.Pack's own `done` hook throws on an error, after which `rock bundle` exits with 0. The
    // negative stage runs this hook first.
    compiler.hooks.done.tap({ name: PLUGIN_NAME, stage: -1 }, (stats) => {
      if (stats.hasErrors() && !compiler.watchMode) process.exitCode = 1
    })
  }
}
