import { Buffer } from 'buffer'
import { MAX_FRAME_BODY_BYTES } from './constants'
import { concatBytes } from './encoding'

export const UINT32_BYTES = 4

export function encodeUint32(value: number): Uint8Array {
  const bytes = Buffer.allocUnsafe(UINT32_BYTES)
  bytes.writeUInt32BE(value, 0)
  return bytes
}

/** Reads the big-endian integer in the first four bytes of `bytes`. */
export function decodeUint32(bytes: Uint8Array): number {
  return new DataView(bytes.buffer, bytes.byteOffset, UINT32_BYTES).getUint32(0)
}

export function encodeFrame(...bodyParts: Uint8Array[]): Uint8Array {
  const bodyLength = bodyParts.reduce((length, part) => length + part.length, 0)
  return concatBytes(encodeUint32(bodyLength), ...bodyParts)
}

interface DecodedChunk {
  /** The bodies of the frames that the chunk completed, in order. */
  bodies: Uint8Array[]
  /** True if an invalid length follows `bodies`. The caller must close the connection. */
  hasInvalidLength: boolean
}

/** Splits a byte stream into length-prefixed frames. It retains less than one frame. */
export class FrameDecoder {
  private pending: Uint8Array = new Uint8Array(0)

  decodeChunk(chunk: Uint8Array): DecodedChunk {
    this.pending = this.pending.length === 0 ? chunk : concatBytes(this.pending, chunk)
    const bodies: Uint8Array[] = []

    while (this.pending.length >= UINT32_BYTES) {
      const bodyLength = decodeUint32(this.pending)
      if (bodyLength === 0 || bodyLength > MAX_FRAME_BODY_BYTES) {
        return { bodies, hasInvalidLength: true }
      }
      const frameLength = UINT32_BYTES + bodyLength
      if (this.pending.length < frameLength) break

      bodies.push(this.pending.subarray(UINT32_BYTES, frameLength))
      this.pending = this.pending.subarray(frameLength)
    }
    return { bodies, hasInvalidLength: false }
  }
}
