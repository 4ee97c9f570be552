#include "recorder.h"

#define HOTKEY_COUNT 256
#define LOOKUP_ERROR 1001

typedef struct {
  bool is_defined, is_disabled;
  uint16_t key_code;
  uint32_t flags;
} Hotkey;

static Hotkey hotkeys[HOTKEY_COUNT];

// The lookup of any other id fails.
void RecorderSetHotkey(int32_t id, uint16_t key_code, uint32_t flags, bool is_enabled) {
  hotkeys[id] = (Hotkey){true, !is_enabled, key_code, flags};
}

#ifndef WITHOUT_PRIVATE_FUNCTIONS

int32_t CGSGetSymbolicHotKeyValue(int32_t id, uint16_t *character, uint16_t *key_code,
                                  uint32_t *flags) {
  if (!hotkeys[id].is_defined) return LOOKUP_ERROR;
  *character = 0xffff;
  *key_code = hotkeys[id].key_code;
  *flags = hotkeys[id].flags;
  return 0;
}

bool CGSIsSymbolicHotKeyEnabled(int32_t id) { return !hotkeys[id].is_disabled; }

#endif
