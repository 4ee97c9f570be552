#include <assert.h>

#include "recorder.h"

#define MAX_DISPLAY_COUNT 4
#define MAIN_DISPLAY_ID 100

typedef struct {
  Point origin;
  double width, height;
} Rect;

static Rect displays[MAX_DISPLAY_COUNT];
static uint32_t display_count;

// The first display is the main one.
void RecorderAddDisplay(double x, double y, double width, double height) {
  assert(display_count < MAX_DISPLAY_COUNT);
  displays[display_count++] = (Rect){{x, y}, width, height};
}

static bool contains_point(Rect rect, Point point) {
  return point.x >= rect.origin.x && point.x < rect.origin.x + rect.width &&
         point.y >= rect.origin.y && point.y < rect.origin.y + rect.height;
}

int32_t CGGetDisplaysWithPoint(Point point, uint32_t capacity, uint32_t *ids, uint32_t *count) {
  *count = 0;
  for (uint32_t index = 0; index < display_count && *count < capacity; index++) {
    if (contains_point(displays[index], point)) ids[(*count)++] = MAIN_DISPLAY_ID + index;
  }
  return 0;
}

Rect CGDisplayBounds(uint32_t id) {
  assert(id - MAIN_DISPLAY_ID < display_count);
  return displays[id - MAIN_DISPLAY_ID];
}

uint32_t CGMainDisplayID(void) { return MAIN_DISPLAY_ID; }
