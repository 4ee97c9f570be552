// Renders the committed icons of all three programs from artwork.ts.
import { mkdir, writeFile } from 'node:fs/promises'
import { launchChromium } from '../browser/chromium'
import { generateAndroidAppIcons, generateAndroidLaunchLogos } from './android-icons'
import { generateExtensionIcons } from './extension-icons'
import { generateIosAppIcons, generateIosLaunchLogos } from './ios-icons'
import { generateMacIcons } from './mac-icons'
import { createPngRenderer } from './png-renderer'

const REPOSITORY_URL = new URL('../../', import.meta.url)
const GENERATORS = [
  generateMacIcons,
  generateExtensionIcons,
  generateIosAppIcons,
  generateIosLaunchLogos,
  generateAndroidAppIcons,
  generateAndroidLaunchLogos,
]

const browser = await launchChromium()
try {
  const renderPng = createPngRenderer(await browser.newPage())
  for (const generateFiles of GENERATORS) {
    for await (const [path, content] of generateFiles(renderPng)) {
      const fileUrl = new URL(path, REPOSITORY_URL)
      await mkdir(new URL('.', fileUrl), { recursive: true })
      await writeFile(fileUrl, content)
      console.log(path)
    }
  }
} finally {
  await browser.close()
}
