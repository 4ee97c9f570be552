import koffi from 'koffi'

const UTF8_ENCODING = 0x0800_0100
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3

/** A non-null native address. koffi returns null for a null pointer. */
export type Pointer = bigint

interface CoreFoundationFunctions {
  release(object: Pointer): void
  createString(allocator: null, text: string, encoding: number): Pointer
  getStringLength(string: Pointer): number
  getCString(string: Pointer, buffer: Buffer, byteCount: number, encoding: number): boolean
}

/** Object lifetimes and strings, which the other bindings share. */
export class CoreFoundation {
  private readonly functions: CoreFoundationFunctions

  constructor(libraryPath: string) {
    const library = koffi.load(libraryPath)
    this.functions = {
      release: library.func('void CFRelease(void *)'),
      createString: library.func('void *CFStringCreateWithCString(void *, str, uint32)'),
      getStringLength: library.func('long CFStringGetLength(void *)'),
      getCString: library.func('bool CFStringGetCString(void *, void *, long, uint32)'),
    }
  }

  /** Releases `object` after `callback`. Use it for each result of a Create or Copy function. */
  withObject<Result>(object: Pointer, callback: (object: Pointer) => Result): Result {
    try {
      return callback(object)
    } finally {
      this.functions.release(object)
    }
  }

  /** Passes `text` to `callback` as a temporary CFString. */
  runWithString<Result>(text: string, callback: (string: Pointer) => Result): Result {
    return this.withObject(this.functions.createString(null, text, UTF8_ENCODING), callback)
  }

  readString(string: Pointer): string {
    const maxByteCount = this.functions.getStringLength(string) * MAX_UTF8_BYTES_PER_CODE_UNIT
    const buffer = Buffer.alloc(maxByteCount + 1)
    this.functions.getCString(string, buffer, buffer.length, UTF8_ENCODING)
    return buffer.toString('utf8', 0, buffer.indexOf(0))
  }
}
