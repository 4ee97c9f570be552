// A stand-in for the macOS libraries, written from their public documentation and open-source
// callers. It records calls as JSON lines. Tests control it through the Recorder* functions.
#pragma once

#include <stdbool.h>
#include <stddef.h>
#include <stdint.h>

#define MAX_TEXT_BYTES 512

typedef struct {
  double x, y;
} Point;

typedef enum {
  TYPE_STRING = 1,
  TYPE_NUMBER,
  TYPE_BOOLEAN,
  TYPE_ARRAY,
  TYPE_EVENT,
  TYPE_SERVICE,
  TYPE_ACTIVITY,
} ObjectType;

// The first member of every object.
typedef struct {
  ObjectType type;
  bool is_released;
} Object;

// A string, number, boolean or array.
typedef struct {
  Object object;
  char text[MAX_TEXT_BYTES];
} Value;

void *create_object(ObjectType type, size_t byte_count);
Value *create_value(ObjectType type, const char *text);
// Aborts unless `object` is live and has `type`, where macOS would crash or corrupt memory.
void check_object(const void *object, ObjectType type);
void release_object(void *object);

// Appends to the log. A newline ends a record.
void append_log(const char *format, ...) __attribute__((format(printf, 1, 2)));
