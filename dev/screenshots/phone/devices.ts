export interface Device {
  name: string
  viewport: { width: number; height: number }
  insets: { top?: number; right?: number; bottom?: number; left?: number }
  fontScale?: number
  /** Set to capture only the scenarios whose names match. */
  scenarioPattern?: RegExp
}

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } }

/** One or two scenarios for each layout. */
const LAYOUT_SCENARIOS =
  /first-run|invalid|denied|finding|not-found|introduction|red$|menu|settings$|list|confirm|preview$/

export const DEVICES: Device[] = [
  { name: '320x568', ...SMALL_PHONE },
  { name: '390x844', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: 'medium-text', ...SMALL_PHONE, fontScale: 1.235, scenarioPattern: LAYOUT_SCENARIOS },
  { name: 'large-text', ...SMALL_PHONE, fontScale: 2, scenarioPattern: LAYOUT_SCENARIOS },
  {
    name: 'landscape',
    viewport: { width: 844, height: 390 },
    insets: { right: 47, bottom: 21, left: 47 },
    scenarioPattern: LAYOUT_SCENARIOS,
  },
  {
    name: 'tablet',
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
    scenarioPattern: LAYOUT_SCENARIOS,
  },
]
