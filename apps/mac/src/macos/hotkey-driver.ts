import koffi from 'koffi'
import type { EventPoster } from './event-poster'

const CONTROL_FLAG = 0x4_0000
const COMMAND_FLAG = 0x10_0000
/** Arrow keys always carry this flag, and a shortcut does not match without it. */
const FUNCTION_FLAG = 0x80_0000
const UNASSIGNED_KEY_CODE = 0xffff
const NO_ERROR = 0

/** Each command's symbolic hotkey id and its default shortcut. */
const HOTKEYS = {
  missionControl: { id: 32, keyCode: 126, flags: CONTROL_FLAG | FUNCTION_FLAG }, // ⌃↑
  appExpose: { id: 33, keyCode: 125, flags: CONTROL_FLAG | FUNCTION_FLAG }, // ⌃↓
  spaceLeft: { id: 79, keyCode: 123, flags: CONTROL_FLAG | FUNCTION_FLAG }, // ⌃←
  spaceRight: { id: 81, keyCode: 124, flags: CONTROL_FLAG | FUNCTION_FLAG }, // ⌃→
  lookUp: { id: 70, keyCode: 2, flags: CONTROL_FLAG | COMMAND_FLAG }, // ⌃⌘D
}

interface Shortcut {
  keyCode: number
  flags: number
}

interface HotkeyFunctions {
  getShortcut(id: number, character: [number], keyCode: [number], flags: [number]): number
  isEnabled(id: number): boolean
}

/** These functions are private API, so a later macOS may lack them. Then it returns null. */
function loadHotkeyFunctions(libraryPath: string): HotkeyFunctions | null {
  const library = koffi.load(libraryPath)
  try {
    return {
      // The width of `flags` is undocumented. A zeroed uint64 suits 32 and 64 bits.
      getShortcut: library.func(
        'int32 CGSGetSymbolicHotKeyValue(int32, _Out_ uint16 *, _Out_ uint16 *, _Inout_ uint64 *)',
      ),
      isEnabled: library.func('bool CGSIsSymbolicHotKeyEnabled(int32)'),
    }
  } catch {
    return null
  }
}

/** Runs system commands by keyboard shortcut, because macOS 27 ignores posted Dock swipes. */
export class HotkeyDriver {
  private readonly functions: HotkeyFunctions | null

  constructor(
    coreGraphicsPath: string,
    private readonly poster: EventPoster,
  ) {
    this.functions = loadHotkeyFunctions(coreGraphicsPath)
  }

  pressHotkey(command: keyof typeof HOTKEYS): void {
    const shortcut = this.findShortcut(command)
    if (shortcut) this.poster.postKeyPress(shortcut.keyCode, shortcut.flags)
  }

  /** Returns null for a disabled shortcut, whose keys would go to the frontmost app instead. */
  private findShortcut(command: keyof typeof HOTKEYS): Shortcut | null {
    const { id, ...defaultShortcut } = HOTKEYS[command]
    if (!this.functions) return defaultShortcut
    if (!this.functions.isEnabled(id)) return null

    const keyCode: [number] = [0]
    const flags: [number] = [0]
    if (this.functions.getShortcut(id, [0], keyCode, flags) !== NO_ERROR) return defaultShortcut
    return keyCode[0] === UNASSIGNED_KEY_CODE ? null : { keyCode: keyCode[0], flags: flags[0] }
  }
}
