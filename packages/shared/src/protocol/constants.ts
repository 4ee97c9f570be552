export const PROTOCOL_VERSION = 1

/** The Bonjour service type is `_${BONJOUR_SERVICE_NAME}._tcp`. */
export const BONJOUR_SERVICE_NAME = 'tellpad'

export const SECRET_BYTES = 32
export const NONCE_BYTES = 16
export const MAX_FRAME_BODY_BYTES = 16_384
export const MAX_MAC_NAME_LENGTH = 64
export const MAX_CLAIM_ID_LENGTH = 64
export const MAX_TOUCH_POINTS = 11

export const HANDSHAKE_TIMEOUT_MS = 5_000
export const PING_INTERVAL_MS = 2_000
/** Either side closes a session after this long without an authenticated frame. */
export const SESSION_TIMEOUT_MS = 6_000
/** A stationary finger is resent at this interval, which distinguishes a hold from a stall. */
export const TOUCH_RESEND_INTERVAL_MS = 100

/** Touch surface size in points, until the phone sends `surfaceSize`. */
export const DEFAULT_SURFACE_SIZE = { width: 390, height: 844 } as const
