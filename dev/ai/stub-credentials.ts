/** A key for tests and the preview. The stub AI server accepts any other key too. */
export const STUB_API_KEY = 'sk-stub-key-0000'

/** Starts each access token of the stub issuer. The stub AI server treats it as a ChatGPT plan. */
export const STUB_ACCESS_TOKEN_PREFIX = 'stub-access-'

export const STUB_EMAIL = 'sample@example.org'
