import { darkColors, lightColors } from '@tellpad/shared/theme'
import { drawLogo, drawMonochromeLogo, drawTile, scaleAboutCenter } from './artwork'
import type { IconFiles, RenderPng } from './png-renderer'

const RESOURCE_DIRECTORY = 'apps/mobile/android/app/src/main/res'
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const LAUNCH_LOGO_SIZE_DP = 288
/** Keeps the logo's corners inside the 66 dp circle that no launcher's mask clips. */
const SAFE_ZONE_SCALE = 0.44

const LIGHT_LOGO = scaleAboutCenter(drawLogo(lightColors), SAFE_ZONE_SCALE)
const DARK_LOGO = scaleAboutCenter(drawLogo(darkColors), SAFE_ZONE_SCALE)
const MONOCHROME_LOGO = scaleAboutCenter(drawMonochromeLogo(), SAFE_ZONE_SCALE)

const LAUNCHER_IMAGES = [
  // For Android 7, which has no adaptive icons.
  { name: 'ic_launcher', drawing: scaleAboutCenter(drawTile(19), 0.88), sizeDp: 48 },
  { name: 'ic_launcher_foreground', drawing: LIGHT_LOGO, sizeDp: 108 },
  { name: 'ic_launcher_monochrome', drawing: MONOCHROME_LOGO, sizeDp: 108 },
]

export async function* generateAndroidAppIcons(renderPng: RenderPng): IconFiles {
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    for (const { name, drawing, sizeDp } of LAUNCHER_IMAGES) {
      const path = `${RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`
      yield [path, await renderPng(drawing, sizeDp * pixelsPerDp)]
    }
  }
}

export async function* generateAndroidLaunchLogos(renderPng: RenderPng): IconFiles {
  const sizePx = LAUNCH_LOGO_SIZE_DP * PIXELS_PER_DP.xxhdpi
  yield [
    `${RESOURCE_DIRECTORY}/drawable-xxhdpi/launch_logo.png`,
    await renderPng(LIGHT_LOGO, sizePx),
  ]
  yield [
    `${RESOURCE_DIRECTORY}/drawable-night-xxhdpi/launch_logo.png`,
    await renderPng(DARK_LOGO, sizePx),
  ]
}
