#include <assert.h>
#include <stdlib.h>
#include <string.h>

#include "recorder.h"

#define UTF8_ENCODING 0x08000100
#define FLOAT64_NUMBER_TYPE 6
#define MAX_PREFERENCE_COUNT 64

typedef struct {
  char *domain, *key, *text;
  ObjectType type;
  bool is_synchronized;
} Preference;

static Preference preferences[MAX_PREFERENCE_COUNT];
static int preference_count;

// The value is readable after its domain is next synchronized.
void RecorderWritePreference(const char *domain, const char *key, int type, const char *text) {
  assert(preference_count < MAX_PREFERENCE_COUNT);
  preferences[preference_count++] =
      (Preference){strdup(domain), strdup(key), strdup(text), type, false};
}

bool CFPreferencesAppSynchronize(const Value *domain) {
  check_object(domain, TYPE_STRING);
  for (int index = 0; index < preference_count; index++) {
    Preference *preference = &preferences[index];
    if (strcmp(preference->domain, domain->text) == 0) preference->is_synchronized = true;
  }
  return true;
}

Value *CFPreferencesCopyAppValue(const Value *key, const Value *domain) {
  check_object(key, TYPE_STRING);
  check_object(domain, TYPE_STRING);
  for (int index = preference_count - 1; index >= 0; index--) {
    const Preference *preference = &preferences[index];
    if (preference->is_synchronized && strcmp(preference->domain, domain->text) == 0 &&
        strcmp(preference->key, key->text) == 0) {
      return create_value(preference->type, preference->text);
    }
  }
  return NULL;
}

void CFRelease(void *object) { release_object(object); }

unsigned long CFGetTypeID(const Object *object) { return object->type; }
unsigned long CFBooleanGetTypeID(void) { return TYPE_BOOLEAN; }
unsigned long CFNumberGetTypeID(void) { return TYPE_NUMBER; }
unsigned long CFStringGetTypeID(void) { return TYPE_STRING; }

bool CFBooleanGetValue(const Value *boolean) {
  check_object(boolean, TYPE_BOOLEAN);
  return strcmp(boolean->text, "true") == 0;
}

bool CFNumberGetValue(const Value *number, long number_type, double *output) {
  check_object(number, TYPE_NUMBER);
  assert(number_type == FLOAT64_NUMBER_TYPE);
  *output = atof(number->text);
  return true;
}

Value *CFStringCreateWithCString(const void *allocator, const char *text, uint32_t encoding) {
  assert(allocator == NULL && encoding == UTF8_ENCODING);
  return create_value(TYPE_STRING, text);
}

// Counts UTF-16 code units: one for each UTF-8 lead byte, and two for a four-byte sequence.
long CFStringGetLength(const Value *string) {
  check_object(string, TYPE_STRING);
  long length = 0;
  for (const uint8_t *byte = (const uint8_t *)string->text; *byte != 0; byte++) {
    if ((*byte & 0xc0) != 0x80) length += *byte >= 0xf0 ? 2 : 1;
  }
  return length;
}

bool CFStringGetCString(const Value *string, char *buffer, long byte_count, uint32_t encoding) {
  check_object(string, TYPE_STRING);
  assert(encoding == UTF8_ENCODING);
  if ((long)strlen(string->text) >= byte_count) return false;
  strcpy(buffer, string->text);
  return true;
}
