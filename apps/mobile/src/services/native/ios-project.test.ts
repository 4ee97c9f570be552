import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { BONJOUR_SERVICE_NAME } from '@tellpad/shared/protocol'
import plist from 'plist'
import { PNG } from 'pngjs'

const readProjectFile = (path) => readFileSync(join(__dirname, '../../../ios/Tellpad', path))
const readPlist = (path) => plist.parse(readProjectFile(path).toString())
const infoPlist = readPlist('Info.plist')

test('asks only for the camera and the local network', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))
  expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'])
})

test('declares the Bonjour type that the app browses', () => {
  expect(infoPlist.NSBonjourServices).toEqual([`_${BONJOUR_SERVICE_NAME}._tcp`])
})

test('allows 120 Hz on ProMotion displays', () => {
  expect(infoPlist.CADisableMinimumFrameDurationOnPhone).toBe(true)
})

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  })
})

test('each app icon has its declared size and no alpha channel', () => {
  const readIconFile = (name) => readProjectFile(`Images.xcassets/AppIcon.appiconset/${name}`)
  const { images } = JSON.parse(readIconFile('Contents.json'))
  expect(images).not.toHaveLength(0)
  for (const { filename, size, scale } of images) {
    const { width, alpha } = PNG.sync.read(readIconFile(filename))
    expect({ width, alpha }).toEqual({ width: parseFloat(size) * parseFloat(scale), alpha: false })
  }
})
