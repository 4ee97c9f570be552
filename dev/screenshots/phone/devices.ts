export interface Device {
  name: string
  viewport: { width: number; height: number }
  insets: { top?: number; right?: number; bottom?: number; left?: number }
  fontScale?: number
  /** Set to capture only the scenes whose names match. */
  scenePattern?: RegExp
}

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } }

/** One or two scenes for each layout. */
const LAYOUT_SCENES =
  /first-run|invalid|denied|finding|not-found|introduction|red$|menu|settings$|list|confirm|preview$/

export const DEVICES: Device[] = [
  { name: '320x568', ...SMALL_PHONE },
  { name: '390x844', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: 'medium-text', ...SMALL_PHONE, fontScale: 1.235, scenePattern: LAYOUT_SCENES },
  { name: 'large-text', ...SMALL_PHONE, fontScale: 2, scenePattern: LAYOUT_SCENES },
  {
    name: 'landscape',
    viewport: { width: 844, height: 390 },
    insets: { right: 47, bottom: 21, left: 47 },
    scenePattern: LAYOUT_SCENES,
  },
  {
    name: 'tablet',
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
    scenePattern: LAYOUT_SCENES,
  },
]
