import type { FactCheckOptions } from '../types'

/** For the production entry point. Tests and the preview pass the addresses of loopback stubs. */
export const OPENAI_ENDPOINTS: FactCheckOptions['endpoints'] = {
  issuerUrl: 'https://auth.openai.com',
  apiBaseUrl: 'https://api.openai.com/v1',
}
