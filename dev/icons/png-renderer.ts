import type { Page } from 'playwright-core'
import { PNG } from 'pngjs'

const PNG_COLOR_TYPE_RGB = 2

/** Renders a drawing of artwork.ts as a square PNG with an alpha channel. */
export type RenderPng = (drawing: string, sizePx: number) => Promise<Buffer>

/** Yields the path and content of each generated file. */
export type IconFiles = AsyncGenerator<[path: string, content: Buffer | string]>

export function createPngRenderer(page: Page): RenderPng {
  return async (drawing, sizePx) => {
    await page.setViewportSize({ width: sizePx, height: sizePx })
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg></body>`,
    )
    return page.screenshot({ omitBackground: true })
  }
}

export function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB })
}
