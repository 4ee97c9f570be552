import { cpSync, readFileSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'

/** koffi's binary is in a package of its own, and npm installs only this machine's. */
const NATIVE_PACKAGES = ['koffi', `@koromix/koffi-${process.platform}-${process.arch}`]
const APP_PATHS = ['dist', 'assets/trayTemplate.png', 'assets/trayTemplate@2x.png']
const MANIFEST_FIELDS = ['name', 'productName', 'version', 'type', 'main']

export interface StagedApp {
  /** Becomes app.asar. */
  appDirectory: string
  /** Becomes Contents/Resources/extensions. */
  extensionsDirectory: string
}

function findPackageDirectory(name: string): string {
  return dirname(createRequire(import.meta.url).resolve(name))
}

/**
 * Copies the app's files from the built `workspaceDirectory` (apps/mac) to `stagingDirectory`.
 * The workspace cannot be packaged as it is, because npm installs its dependencies in the root.
 */
export function stageApp(workspaceDirectory: string, stagingDirectory: string): StagedApp {
  const appDirectory = join(stagingDirectory, 'app')
  const extensionsDirectory = join(stagingDirectory, 'extensions')
  const options = { recursive: true }

  for (const path of APP_PATHS) {
    cpSync(join(workspaceDirectory, path), join(appDirectory, path), options)
  }
  for (const name of NATIVE_PACKAGES) {
    cpSync(findPackageDirectory(name), join(appDirectory, 'node_modules', name), options)
  }
  cpSync(join(workspaceDirectory, '../extension/dist'), extensionsDirectory, options)

  const manifest: unknown = JSON.parse(
    readFileSync(join(workspaceDirectory, 'package.json'), 'utf8'),
  )
  writeFileSync(join(appDirectory, 'package.json'), JSON.stringify(manifest, MANIFEST_FIELDS, 2))
  return { appDirectory, extensionsDirectory }
}
