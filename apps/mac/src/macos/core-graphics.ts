import koffi from 'koffi'
import type { Pointer } from './core-foundation'

/** In points. The origin is the top left of the main display, and y grows downward. */
export interface Point {
  x: number
  y: number
}

export interface Rect extends Point {
  width: number
  height: number
}

const POINT = koffi.struct({ x: 'double', y: 'double' })
const RECT = koffi.struct({ x: 'double', y: 'double', width: 'double', height: 'double' })

export interface CoreGraphics {
  createEvent(source: null): Pointer
  createMouseEvent(source: null, type: number, location: Point, button: number): Pointer
  createKeyboardEvent(source: null, keyCode: number, isDown: boolean): Pointer
  createScrollEvent(
    source: null,
    unit: number,
    axisCount: number,
    y: number,
    x: number,
    z: number,
  ): Pointer
  setType(event: Pointer, type: number): void
  setFlags(event: Pointer, flags: number): void
  setIntegerField(event: Pointer, field: number, value: number): void
  setDoubleField(event: Pointer, field: number, value: number): void
  getLocation(event: Pointer): Point
  postEvent(tap: number, event: Pointer): void
  getFlags(sourceState: number): number
  getEventCount(sourceState: number, type: number): number
  getDisplaysAt(point: Point, capacity: number, displayIds: [number], count: [number]): number
  getDisplayBounds(displayId: number): Rect
  getMainDisplayId(): number
}

export function loadCoreGraphics(libraryPath: string): CoreGraphics {
  const library = koffi.load(libraryPath)
  const outInteger = koffi.out('uint32 *')
  return {
    createEvent: library.func('void *CGEventCreate(void *)'),
    createMouseEvent: library.func('CGEventCreateMouseEvent', 'void *', [
      'void *',
      'uint32',
      POINT,
      'uint32',
    ]),
    createKeyboardEvent: library.func('void *CGEventCreateKeyboardEvent(void *, uint16, bool)'),
    // The function without the 2 is variadic, which has another calling convention on arm64.
    createScrollEvent: library.func(
      'void *CGEventCreateScrollWheelEvent2(void *, uint32, uint32, int32, int32, int32)',
    ),
    setType: library.func('void CGEventSetType(void *, uint32)'),
    setFlags: library.func('void CGEventSetFlags(void *, uint64)'),
    setIntegerField: library.func('void CGEventSetIntegerValueField(void *, uint32, int64)'),
    setDoubleField: library.func('void CGEventSetDoubleValueField(void *, uint32, double)'),
    getLocation: library.func('CGEventGetLocation', POINT, ['void *']),
    postEvent: library.func('void CGEventPost(uint32, void *)'),
    getFlags: library.func('uint64 CGEventSourceFlagsState(int32)'),
    getEventCount: library.func('uint32 CGEventSourceCounterForEventType(int32, uint32)'),
    getDisplaysAt: library.func('CGGetDisplaysWithPoint', 'int32', [
      POINT,
      'uint32',
      outInteger,
      outInteger,
    ]),
    getDisplayBounds: library.func('CGDisplayBounds', RECT, ['uint32']),
    getMainDisplayId: library.func('uint32 CGMainDisplayID()'),
  }
}
