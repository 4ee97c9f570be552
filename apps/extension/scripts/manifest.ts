import packageJson from '../package.json'
import { BACKGROUND_SCRIPT_FILE, POPUP_FILE } from '../src/file-names'
import { ALL_SITES_PATTERN } from '../src/sites/site-policy'

const icons = Object.fromEntries([16, 32, 48, 128].map((size) => [size, `icons/icon-${size}.png`]))

const commonManifest = {
  manifest_version: 3,
  name: 'Tellpad',
  version: packageJson.version,
  description: 'Feel a warning on your phone when the cursor rests on a false claim.',
  icons,
  action: { default_title: 'Tellpad', default_popup: POPUP_FILE, default_icon: icons },
  // activeTab gives the popup the address of a site that is still off.
  permissions: ['activeTab', 'scripting', 'storage'],
  optional_host_permissions: [ALL_SITES_PATTERN],
  content_security_policy: {
    extension_pages: [
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self' ws://127.0.0.1:*",
    ].join('; '),
  },
}

export const manifests = {
  chrome: {
    ...commonManifest,
    // The first version that can keep local storage from content scripts.
    minimum_chrome_version: '140',
    background: { service_worker: BACKGROUND_SCRIPT_FILE, type: 'module' },
  },
  safari: {
    ...commonManifest,
    browser_specific_settings: { safari: { strict_min_version: '18.4' } },
    background: { scripts: [BACKGROUND_SCRIPT_FILE], type: 'module', persistent: false },
  },
}
