#include "recorder.h"

#include <assert.h>
#include <stdarg.h>
#include <stdio.h>
#include <stdlib.h>

static char log_text[1 << 20];
static size_t log_length;
static int live_object_count;

void *create_object(ObjectType type, size_t byte_count) {
  Object *object = calloc(1, byte_count);
  object->type = type;
  live_object_count++;
  return object;
}

Value *create_value(ObjectType type, const char *text) {
  Value *value = create_object(type, sizeof(Value));
  snprintf(value->text, sizeof value->text, "%s", text);
  return value;
}

void check_object(const void *object, ObjectType type) {
  const Object *header = object;
  assert(header != NULL && !header->is_released && header->type == type);
}

// The memory is never freed, so that check_object can detect a use after release.
void release_object(void *object) {
  Object *header = object;
  assert(header != NULL && !header->is_released);
  header->is_released = true;
  live_object_count--;
}

void append_log(const char *format, ...) {
  va_list arguments;
  va_start(arguments, format);
  log_length += vsnprintf(log_text + log_length, sizeof log_text - log_length, format, arguments);
  va_end(arguments);
  assert(log_length < sizeof log_text);
}

const char *RecorderGetLog(void) { return log_text; }

int RecorderGetLiveObjectCount(void) { return live_object_count; }
