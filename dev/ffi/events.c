#include <assert.h>
#include <inttypes.h>
#include <stdio.h>

#include "recorder.h"

#define FIELD_COUNT 200
#define EVENT_TYPE_COUNT 32
#define HID_SYSTEM_STATE 1
#define KEY_DOWN_TYPE 10
#define KEY_UP_TYPE 11
#define SCROLL_TYPE 22

typedef struct {
  bool is_set[FIELD_COUNT];
  double values[FIELD_COUNT];
} Fields;

typedef struct {
  Object object;
  uint32_t type;
  uint64_t flags;
  // The constructor's arguments, as JSON members.
  char arguments[MAX_TEXT_BYTES];
  Fields integers, doubles;
} Event;

// Posting never changes it, as if the window server had not yet handled the events.
static Point cursor_location;
static uint64_t held_flags;
static uint32_t event_counts[EVENT_TYPE_COUNT];

void RecorderSetCursorLocation(double x, double y) { cursor_location = (Point){x, y}; }
void RecorderSetHeldFlags(uint64_t flags) { held_flags = flags; }
void RecorderSetEventCount(uint32_t type, uint32_t count) { event_counts[type] = count; }

uint64_t CGEventSourceFlagsState(int32_t state) {
  return state == HID_SYSTEM_STATE ? held_flags : 0;
}

uint32_t CGEventSourceCounterForEventType(int32_t state, uint32_t type) {
  return state == HID_SYSTEM_STATE ? event_counts[type] : 0;
}

static Event *create_event(const void *source, uint32_t type) {
  assert(source == NULL);
  Event *event = create_object(TYPE_EVENT, sizeof(Event));
  event->type = type;
  return event;
}

Event *CGEventCreate(const void *source) { return create_event(source, 0); }

Event *CGEventCreateMouseEvent(const void *source, uint32_t type, Point location, uint32_t button) {
  Event *event = create_event(source, type);
  snprintf(event->arguments, MAX_TEXT_BYTES, ",\"x\":%.17g,\"y\":%.17g,\"button\":%u", location.x,
           location.y, button);
  return event;
}

Event *CGEventCreateKeyboardEvent(const void *source, uint16_t key_code, bool is_down) {
  Event *event = create_event(source, is_down ? KEY_DOWN_TYPE : KEY_UP_TYPE);
  snprintf(event->arguments, MAX_TEXT_BYTES, ",\"keyCode\":%u", key_code);
  return event;
}

Event *CGEventCreateScrollWheelEvent2(const void *source, uint32_t unit, uint32_t axis_count,
                                      int32_t y, int32_t x, int32_t z) {
  Event *event = create_event(source, SCROLL_TYPE);
  snprintf(event->arguments, MAX_TEXT_BYTES, ",\"unit\":%u,\"axisCount\":%u,\"axes\":[%d,%d,%d]",
           unit, axis_count, y, x, z);
  return event;
}

Point CGEventGetLocation(const Event *event) {
  check_object(event, TYPE_EVENT);
  return cursor_location;
}

void CGEventSetType(Event *event, uint32_t type) { event->type = type; }
void CGEventSetFlags(Event *event, uint64_t flags) { event->flags = flags; }

static void set_field(Fields *fields, uint32_t field, double value) {
  assert(field < FIELD_COUNT);
  fields->is_set[field] = true;
  fields->values[field] = value;
}

void CGEventSetIntegerValueField(Event *event, uint32_t field, int64_t value) {
  set_field(&event->integers, field, value);
}

void CGEventSetDoubleValueField(Event *event, uint32_t field, double value) {
  set_field(&event->doubles, field, value);
}

// Logs nothing if no field is set.
static void log_fields(const char *name, const Fields *fields) {
  int logged_count = 0;
  for (int field = 0; field < FIELD_COUNT; field++) {
    if (!fields->is_set[field]) continue;
    append_log(",");
    if (logged_count++ == 0) append_log("\"%s\":{", name);
    append_log("\"%d\":%.17g", field, fields->values[field]);
  }
  if (logged_count > 0) append_log("}");
}

void CGEventPost(uint32_t tap, const Event *event) {
  check_object(event, TYPE_EVENT);
  append_log("{\"CGEventPost\":{\"tap\":%u,\"type\":%u,\"flags\":%" PRIu64 "%s", tap, event->type,
             event->flags, event->arguments);
  log_fields("integers", &event->integers);
  log_fields("doubles", &event->doubles);
  append_log("}}\n");
}
