import koffi from 'koffi'
import type { EventPoster } from './event-poster'

const CONTROL_FLAG = 0x4_0000
const COMMAND_FLAG = 0x10_0000
/** Arrow keys always carry this flag, and a shortcut does not match without it. */
const FUNCTION_FLAG = 0x80_0000
const UNASSIGNED_KEY_CODE = 0xffff
/** How long a disabled shortcut stays enabled, for the window server to handle the key press. */
const TEMPORARY_ENABLE_MS = 150

/** Each command's symbolic hotkey id and its default shortcut. */
const HOTKEYS = {
  missionControl: { id: 32, keyCode: 126, flags: CONTROL_FLAG | FUNCTION_FLAG }, // ⌃↑
  appExpose: { id: 33, keyCode: 125, flags: CONTROL_FLAG | FUNCTION_FLAG }, // ⌃↓
  spaceLeft: { id: 79, keyCode: 123, flags: CONTROL_FLAG | FUNCTION_FLAG }, // ⌃←
  spaceRight: { id: 81, keyCode: 124, flags: CONTROL_FLAG | FUNCTION_FLAG }, // ⌃→
  lookUp: { id: 70, keyCode: 2, flags: CONTROL_FLAG | COMMAND_FLAG }, // ⌃⌘D
}

interface HotkeyFunctions {
  getShortcut(id: number, character: [number], keyCode: [number], flags: [number]): number
  isEnabled(id: number): boolean
  setEnabled(id: number, isEnabled: boolean): number
}

/** These functions are private API, so a later macOS may lack them. Then it returns null. */
function loadHotkeyFunctions(libraryPath: string): HotkeyFunctions | null {
  const library = koffi.load(libraryPath)
  try {
    return {
      // The width of `flags` is undocumented. An initialized uint64 suits 32 and 64 bits.
      getShortcut: library.func(
        'int32 CGSGetSymbolicHotKeyValue(int32, _Out_ uint16 *, _Inout_ uint16 *, _Inout_ uint64 *)',
      ),
      isEnabled: library.func('bool CGSIsSymbolicHotKeyEnabled(int32)'),
      setEnabled: library.func('int32 CGSSetSymbolicHotKeyEnabled(int32, bool)'),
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
    const hotkey = HOTKEYS[command]
    // The user's shortcut overwrites the default, unless the lookup fails.
    const keyCode: [number] = [hotkey.keyCode]
    const flags: [number] = [hotkey.flags]
    this.functions?.getShortcut(hotkey.id, [0], keyCode, flags)
    if (keyCode[0] === UNASSIGNED_KEY_CODE) return

    this.enableTemporarily(hotkey.id)
    this.poster.postKeyPress(keyCode[0], flags[0])
  }

  /** The keys of a disabled shortcut would go to the frontmost app instead. */
  private enableTemporarily(id: number): void {
    const { functions } = this
    if (!functions || functions.isEnabled(id)) return
    functions.setEnabled(id, true)
    setTimeout(() => functions.setEnabled(id, false), TEMPORARY_ENABLE_MS)
  }
}
