// The Objective-C runtime, with NSProcessInfo as its only class.
#include <assert.h>
#include <inttypes.h>
#include <string.h>

#include "recorder.h"

typedef struct {
  Object object;
  // False while only the autorelease pool owns it.
  bool is_retained;
} Activity;

// Only their addresses are used.
static char process_info_class, process_info;

void *objc_getClass(const char *name) {
  return strcmp(name, "NSProcessInfo") == 0 ? &process_info_class : NULL;
}

const char *sel_registerName(const char *name) { return strdup(name); }

Activity *objc_retain(Activity *activity) {
  check_object(activity, TYPE_ACTIVITY);
  activity->is_retained = true;
  return activity;
}

void objc_release(Activity *activity) {
  assert(activity->is_retained);
  release_object(activity);
}

static Activity *begin_activity(uint64_t options, const Value *reason) {
  check_object(reason, TYPE_STRING);
  append_log("{\"beginActivity\":{\"options\":%" PRIu64 ",\"reason\":\"%s\"}}\n", options,
             reason->text);
  return create_object(TYPE_ACTIVITY, sizeof(Activity));
}

static void end_activity(const Activity *activity) {
  check_object(activity, TYPE_ACTIVITY);
  append_log("{\"endActivity\":{}}\n");
}

// The arguments are passed in registers, and each method reads only those that it takes.
void *objc_msgSend(const void *receiver, const char *selector, uintptr_t first_argument,
                   uintptr_t second_argument) {
  if (receiver == &process_info_class && strcmp(selector, "processInfo") == 0) return &process_info;

  assert(receiver == &process_info);
  if (strcmp(selector, "beginActivityWithOptions:reason:") == 0) {
    return begin_activity(first_argument, (const Value *)second_argument);
  }
  assert(strcmp(selector, "endActivity:") == 0);
  end_activity((const Activity *)first_argument);
  return NULL;
}
