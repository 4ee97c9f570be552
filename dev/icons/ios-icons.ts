import { darkColors, lightColors } from '@tellpad/shared/theme'
import { drawLogo, drawTile } from './artwork'
import { removeAlphaChannel, type IconFiles, type RenderPng } from './png-renderer'

const CATALOG_DIRECTORY = 'apps/mobile/ios/Tellpad/Images.xcassets'
/** The launch screen centres the image at this size. */
const LAUNCH_LOGO_SIZE_PT = 120

const APP_ICON_SLOTS = [
  { idiom: 'iphone', scale: 2, sizesPt: [20, 29, 40, 60] },
  { idiom: 'iphone', scale: 3, sizesPt: [20, 29, 40, 60] },
  { idiom: 'ipad', scale: 1, sizesPt: [20, 29, 40] },
  { idiom: 'ipad', scale: 2, sizesPt: [20, 29, 40, 76, 83.5] },
  { idiom: 'ios-marketing', scale: 1, sizesPt: [1024] },
]

const LAUNCH_LOGO_VARIANTS = [
  { name: 'light', colors: lightColors },
  { name: 'dark', colors: darkColors, appearances: [{ appearance: 'luminosity', value: 'dark' }] },
]

function formatCatalogContents(images: object[]): string {
  return `${JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2)}\n`
}

/** iOS rounds the corners itself, and App Store Connect rejects an icon with an alpha channel. */
export async function* generateIosAppIcons(renderPng: RenderPng): IconFiles {
  const directory = `${CATALOG_DIRECTORY}/AppIcon.appiconset`
  const images: object[] = []
  for (const { idiom, scale, sizesPt } of APP_ICON_SLOTS) {
    for (const sizePt of sizesPt) {
      const sizePx = sizePt * scale
      const filename = `icon-${sizePx}.png`
      images.push({ filename, idiom, scale: `${scale}x`, size: `${sizePt}x${sizePt}` })
      yield [`${directory}/${filename}`, removeAlphaChannel(await renderPng(drawTile(0), sizePx))]
    }
  }
  yield [`${directory}/Contents.json`, formatCatalogContents(images)]
}

export async function* generateIosLaunchLogos(renderPng: RenderPng): IconFiles {
  const directory = `${CATALOG_DIRECTORY}/LaunchLogo.imageset`
  const images: object[] = []
  for (const { name, colors, appearances } of LAUNCH_LOGO_VARIANTS) {
    for (const scale of [2, 3]) {
      const sizePx = LAUNCH_LOGO_SIZE_PT * scale
      const filename = `${name}@${scale}x.png`
      images.push({ appearances, filename, idiom: 'universal', scale: `${scale}x` })
      yield [`${directory}/${filename}`, await renderPng(drawLogo(colors), sizePx)]
    }
  }
  yield [`${directory}/Contents.json`, formatCatalogContents(images)]
}
