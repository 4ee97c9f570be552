import { drawMacIcon, drawMonochromeLogo } from './artwork'
import type { IconFiles, RenderPng } from './png-renderer'

const ASSETS_DIRECTORY = 'apps/mac/assets'
const TRAY_SIZE_PT = 18
const ICNS_HEADER_BYTES = 8

/** The ICNS element types that hold a PNG. macOS scales 16 and 32 pt at 1× from ic11 and ic12. */
const SIZE_PX_BY_ICNS_TYPE = {
  ic11: 32,
  ic12: 64,
  ic07: 128,
  ic08: 256,
  ic13: 256,
  ic09: 512,
  ic14: 512,
  ic10: 1024,
}

/** An element is its type, its big-endian length with the header, then `data`. So is the file. */
function encodeIcnsElement(type: string, data: Buffer): Buffer {
  const header = Buffer.alloc(ICNS_HEADER_BYTES)
  header.write(type, 'ascii')
  header.writeUInt32BE(ICNS_HEADER_BYTES + data.length, type.length)
  return Buffer.concat([header, data])
}

export async function* generateMacIcons(renderPng: RenderPng): IconFiles {
  const elements: Buffer[] = []
  for (const [type, sizePx] of Object.entries(SIZE_PX_BY_ICNS_TYPE)) {
    elements.push(encodeIcnsElement(type, await renderPng(drawMacIcon(), sizePx)))
  }
  yield [`${ASSETS_DIRECTORY}/icon.icns`, encodeIcnsElement('icns', Buffer.concat(elements))]

  const tray = drawMonochromeLogo()
  yield [`${ASSETS_DIRECTORY}/trayTemplate.png`, await renderPng(tray, TRAY_SIZE_PT)]
  yield [`${ASSETS_DIRECTORY}/trayTemplate@2x.png`, await renderPng(tray, 2 * TRAY_SIZE_PT)]
}
