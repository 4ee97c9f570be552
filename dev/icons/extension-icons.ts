import { drawTile, scaleAboutCenter } from './artwork'
import type { IconFiles, RenderPng } from './png-renderer'

const ICONS_DIRECTORY = 'apps/extension/public/icons'

export async function* generateExtensionIcons(renderPng: RenderPng): IconFiles {
  // The logo is enlarged at toolbar sizes. The tile keeps it legible on a dark toolbar.
  for (const sizePx of [16, 32, 48]) {
    yield [`${ICONS_DIRECTORY}/icon-${sizePx}.png`, await renderPng(drawTile(19, 0.82), sizePx)]
  }
  // The Chrome Web Store asks for 96 px of artwork in the 128 px icon.
  const storeIcon = scaleAboutCenter(drawTile(22.5), 96 / 128)
  yield [`${ICONS_DIRECTORY}/icon-128.png`, await renderPng(storeIcon, 128)]
}
