import type { AesGcmOperation } from './crypto'
import { concatBytes } from './encoding'
import { encodeUint32 } from './frames'

export const MAX_SEQUENCE = 0xffff_ffff

/**
 * Encrypts or decrypts the frames of one direction. Setting up AES-GCM takes about as long as
 * running it, so the next frame's operation is set up in a microtask, off the touch path.
 */
export class FrameCipher {
  private nextSequence = 1
  private nextOperation: AesGcmOperation | null = null

  constructor(
    private readonly ivPrefix: Uint8Array,
    private readonly createOperationWithIv: (iv: Uint8Array) => AesGcmOperation,
  ) {}

  transformBytes(sequence: number, input: Uint8Array): Uint8Array {
    const preparedOperation = sequence === this.nextSequence ? this.nextOperation : null
    const runOperation = preparedOperation ?? this.createOperation(sequence)

    this.nextOperation = null
    this.nextSequence = Math.min(sequence + 1, MAX_SEQUENCE)
    void Promise.resolve().then(() => {
      this.nextOperation ??= this.createOperation(this.nextSequence)
    })
    return runOperation(input)
  }

  private createOperation(sequence: number): AesGcmOperation {
    return this.createOperationWithIv(concatBytes(this.ivPrefix, encodeUint32(sequence)))
  }
}
