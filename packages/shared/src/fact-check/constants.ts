export const EXTENSION_PROTOCOL_VERSION = 1

/** The Mac app's loopback WebSocket port, unless another program holds it. */
export const DEFAULT_EXTENSION_PORT = 47_821

/** The limit on the summed length of one request's sentences. */
export const MAX_PARAGRAPH_LENGTH = 2_000
export const MAX_TITLE_LENGTH = 200
export const CHECK_AHEAD_PARAGRAPH_COUNT = 3
export const MAX_EXTENSION_MESSAGE_BYTES = 65_536

/** Browsers stop a background worker after 30 s without a WebSocket message. */
export const EXTENSION_PING_INTERVAL_MS = 20_000
