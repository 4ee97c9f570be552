import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { DOMParser } from '@xmldom/xmldom'
import { dependencies } from '../../../package.json'

const PROJECT_DIRECTORY = join(__dirname, '../../../android')

const readProjectFile = (path) => readFileSync(join(PROJECT_DIRECTORY, path), 'utf8')
const readXml = (path) => new DOMParser().parseFromString(readProjectFile(path), 'text/xml')
const findElements = (parent, tagName) => Array.from(parent.getElementsByTagName(tagName))
const getName = (element) => element.getAttribute('android:name')

const manifest = readXml('app/src/main/AndroidManifest.xml')
const [application] = findElements(manifest, 'application')

function listManifestNames(tagName, { isRemoved }) {
  return findElements(manifest, tagName)
    .filter((element) => (element.getAttribute('tools:node') === 'remove') === isRemoved)
    .map(getName)
}

test('requests only the permissions in use', () => {
  expect(listManifestNames('uses-permission', { isRemoved: false }).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CAMERA',
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ])
})

test('each permission that a library declares is either requested or removed', () => {
  const libraryPermissions = Object.keys(dependencies)
    .map((name) => `../../../node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(PROJECT_DIRECTORY, path)))
    .flatMap((path) => findElements(readXml(path), 'uses-permission').map(getName))
  expect(libraryPermissions).toContain('android.permission.USE_BIOMETRIC')
  expect(findElements(manifest, 'uses-permission').map(getName)).toEqual(
    expect.arrayContaining(libraryPermissions),
  )
})

test('removes the backend of the ML Kit metrics uploader', () => {
  expect(listManifestNames('service', { isRemoved: true })).toContain(
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  )
})

test('bundles the ML Kit model instead of downloading it', () => {
  expect(readProjectFile('gradle.properties')).toMatch(/^VisionCamera_enableCodeScanner=true$/m)
})

test('allows no backup', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false')
})

test('excludes the stored secrets and records from a device transfer', () => {
  const rulesResource = application.getAttribute('android:dataExtractionRules').replace('@', '')
  const rules = readXml(`app/src/main/res/${rulesResource}.xml`)
  const [deviceTransfer] = findElements(rules, 'device-transfer')
  const domains = findElements(deviceTransfer, 'exclude').map((rule) => rule.getAttribute('domain'))
  expect(domains).toEqual(expect.arrayContaining(['file', 'sharedpref']))
})

test('no build type is assigned the debug key', () => {
  expect(readProjectFile('app/build.gradle')).not.toContain('signingConfigs.debug')
})
