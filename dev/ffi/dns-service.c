#include <assert.h>
#include <netinet/in.h>
#include <unistd.h>

#include "recorder.h"

typedef void (*ReplyCallback)(void *service, uint32_t flags, int32_t error_code, const char *name,
                              const char *type, const char *domain, void *context);

// A pipe stands in for the socket to the responder. `poll` resolves to the C library's.
typedef struct {
  Object object;
  int pipe_descriptors[2];
  ReplyCallback callback;
} Service;

#define SERVICE_NOT_RUNNING_ERROR -65563

static int32_t register_result;
static Service *latest_service;

void RecorderSetRegisterResult(int32_t error_code) { register_result = error_code; }

void RecorderSendRegisterReply(int32_t error_code) {
  ssize_t byte_count = write(latest_service->pipe_descriptors[1], &error_code, sizeof error_code);
  assert(byte_count == sizeof error_code);
}

void RecorderStopResponder(void) { close(latest_service->pipe_descriptors[1]); }

int32_t DNSServiceRegister(Service **output, uint32_t flags, uint32_t interface_index,
                           const char *name, const char *type, const char *domain, const char *host,
                           uint16_t port, uint16_t txt_byte_count, const uint8_t *txt_record,
                           ReplyCallback callback, void *context) {
  assert(host == NULL && context == NULL);
  append_log("{\"DNSServiceRegister\":{\"flags\":%u,\"interfaceIndex\":%u,\"name\":\"%s\","
             "\"type\":\"%s\",\"domain\":\"%s\",\"port\":%u,\"txtRecord\":\"",
             flags, interface_index, name, type, domain, ntohs(port));
  for (int index = 0; index < txt_byte_count; index++) append_log("\\u%04x", txt_record[index]);
  append_log("\"}}\n");
  if (register_result != 0) return register_result;

  latest_service = create_object(TYPE_SERVICE, sizeof(Service));
  latest_service->callback = callback;
  *output = latest_service;
  return pipe(latest_service->pipe_descriptors);
}

int DNSServiceRefSockFD(const Service *service) {
  check_object(service, TYPE_SERVICE);
  return service->pipe_descriptors[0];
}

// Like the real function, it blocks until there is a reply.
int32_t DNSServiceProcessResult(Service *service) {
  check_object(service, TYPE_SERVICE);
  int32_t error_code;
  if (read(service->pipe_descriptors[0], &error_code, sizeof error_code) <= 0) {
    return SERVICE_NOT_RUNNING_ERROR;
  }
  service->callback(service, 0, error_code, "", "", "", NULL);
  return 0;
}

void DNSServiceRefDeallocate(Service *service) {
  check_object(service, TYPE_SERVICE);
  close(service->pipe_descriptors[0]);
  release_object(service);
}
