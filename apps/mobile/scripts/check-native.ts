// Runs the two steps of a native build that need no SDK, autolinking and codegen, for each platform.
import { execFileSync } from 'node:child_process'
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, dirname, join } from 'node:path'
import lockfile from '../../../package-lock.json'

const APP_DIRECTORY = join(import.meta.dirname, '..')
const REPOSITORY_DIRECTORY = join(APP_DIRECTORY, '../..')

type Platform = 'ios' | 'android'

/** The output of `rock config`, which the Podfile and settings.gradle read. */
interface AutolinkingConfig {
  reactNativePath: string
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>
}

interface PackageManifest {
  name: string
  codegenConfig?: { name: string; includesGeneratedCode?: boolean }
}

/** Includes transitive packages: autolinking misses one that package.json does not list. */
function findNativePackages(): PackageManifest[] {
  return Object.keys(lockfile.packages)
    .map((path) => join(REPOSITORY_DIRECTORY, path))
    .filter((directory) => existsSync(directory) && basename(directory) !== 'react-native')
    .filter((directory) => readdirSync(directory).some((name) => name.endsWith('.podspec')))
    .map((directory) => readFileSync(join(directory, 'package.json'), 'utf8'))
    .map((text) => JSON.parse(text) as PackageManifest)
}

function runAutolinking(platform: Platform): AutolinkingConfig {
  const output = execFileSync('npx', ['rock', 'config', '--platform', platform], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  })
  return JSON.parse(output) as AutolinkingConfig
}

/** Returns the paths of the generated files, which it then deletes. */
function runCodegen(platform: Platform, config: AutolinkingConfig): string[] {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tellpad-codegen-'))
  const outputDirectory = join(temporaryDirectory, 'output')
  try {
    // Codegen takes its list of libraries from this file.
    const configPath = join(outputDirectory, 'build/generated/autolinking/autolinking.json')
    mkdirSync(dirname(configPath), { recursive: true })
    writeFileSync(configPath, JSON.stringify(config))

    const scriptPath = join(config.reactNativePath, 'scripts/generate-codegen-artifacts.js')
    execFileSync('node', [scriptPath, '-p', APP_DIRECTORY, '-t', platform, '-o', outputDirectory], {
      encoding: 'utf8',
      env: { ...process.env, TMPDIR: temporaryDirectory },
    })
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
  } finally {
    rmSync(temporaryDirectory, { recursive: true })
  }
}

function checkPlatform(platform: Platform, nativePackages: PackageManifest[]): void {
  const config = runAutolinking(platform)
  const generatedPaths = runCodegen(platform, config)

  for (const { name, codegenConfig } of nativePackages) {
    if (!config.dependencies[name]?.platforms[platform]) {
      throw new Error(`Autolinking did not find ${name} for ${platform}`)
    }
    if (!codegenConfig || codegenConfig.includesGeneratedCode) continue
    if (!generatedPaths.some((path) => path.includes(codegenConfig.name))) {
      throw new Error(`Codegen generated no ${codegenConfig.name} file of ${name} for ${platform}`)
    }
  }
  console.log(`${platform}: autolinking and codegen passed for ${nativePackages.length} packages`)
}

const nativePackages = findNativePackages()
checkPlatform('ios', nativePackages)
checkPlatform('android', nativePackages)
