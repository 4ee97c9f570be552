import { join } from 'node:path'
import { flipFuses, FuseV1Options, FuseVersion } from '@electron/fuses'
import type { HookFunction, Options, OsxSignOptions } from '@electron/packager'
import { BONJOUR_SERVICE_NAME } from '@tellpad/shared/protocol'
import manifest from '../package.json'
import type { StagedApp } from './stage-app'

const AD_HOC_IDENTITY = '-'

/** Without these fuses, any program could run its own code with Tellpad's Accessibility grant. */
const setFuses: HookFunction = (buildDirectory, _version, _platform, _arch, callback) => {
  flipFuses(join(buildDirectory, 'Electron.app'), {
    version: FuseVersion.V1,
    [FuseV1Options.RunAsNode]: false,
    [FuseV1Options.EnableNodeOptionsEnvironmentVariable]: false,
    [FuseV1Options.EnableNodeCliInspectArguments]: false,
    [FuseV1Options.EnableEmbeddedAsarIntegrityValidation]: true,
    [FuseV1Options.OnlyLoadAppFromAsar]: true,
  }).then(() => callback(), callback)
}

/** By default the packager only warns when signing fails. Its types omit `continueOnError`. */
function getSignOptions(identity: string): OsxSignOptions & { continueOnError: boolean } {
  const hasCertificate = identity !== AD_HOC_IDENTITY
  return {
    identity,
    identityValidation: hasCertificate,
    continueOnError: false,
    optionsForFile: () => ({
      // The hardened runtime loads only one team's libraries, and an ad hoc signature has no team.
      hardenedRuntime: hasCertificate,
      entitlements: ['com.apple.security.cs.allow-jit'],
    }),
  }
}

/** `identity` is the name of a signing certificate in the keychain. */
export function getPackagerOptions(
  workspaceDirectory: string,
  { appDirectory, extensionsDirectory }: StagedApp,
  identity = AD_HOC_IDENTITY,
): Options {
  return {
    dir: appDirectory,
    out: join(workspaceDirectory, 'out'),
    overwrite: true,
    platform: 'darwin',
    electronVersion: manifest.devDependencies.electron,
    appBundleId: 'app.tellpad.mac',
    appCategoryType: 'public.app-category.utilities',
    icon: join(workspaceDirectory, 'assets/icon.icns'),
    darwinDarkModeSupport: true,
    extendInfo: {
      LSUIElement: true,
      NSBonjourServices: [`_${BONJOUR_SERVICE_NAME}._tcp`],
      NSLocalNetworkUsageDescription: 'Tellpad lets your paired phone find this Mac on your Wi-Fi.',
    },
    prune: false,
    asar: { unpack: '*.node' },
    extraResource: extensionsDirectory,
    afterExtract: [setFuses],
    osxSign: getSignOptions(identity),
  }
}
