#include <assert.h>
#include <string.h>

#include "recorder.h"

#define ASSERTION_ID 7

static char *computer_name;

void RecorderSetComputerName(const char *name) { computer_name = strdup(name); }

Value *SCDynamicStoreCopyComputerName(const void *store, const uint32_t *encoding) {
  assert(store == NULL && encoding == NULL);
  return computer_name ? create_value(TYPE_STRING, computer_name) : NULL;
}

int32_t IOPMAssertionDeclareUserActivity(const Value *name, uint32_t user_type, uint32_t *id) {
  check_object(name, TYPE_STRING);
  append_log("{\"IOPMAssertionDeclareUserActivity\":{\"name\":\"%s\",\"userType\":%u,\"id\":%u}}\n",
             name->text, user_type, *id);
  *id = ASSERTION_ID;
  return 0;
}
