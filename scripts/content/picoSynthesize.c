/*
 * Synthesizes one sentence with the unmodified SVOX Pico library.
 *
 * Usage: picoSynthesize TEXT_RESOURCE SIGNAL_RESOURCE TEXT WORDS DURATIONS FREQUENCIES
 *   WORDS        per word: accented (0 or 1), symbol count, symbols. A count of 0 keeps Pico's.
 *   DURATIONS    per phone: the frame count of each of its 5 states. Empty keeps Pico's.
 *   FREQUENCIES  per 4 ms frame: F0 in Hz. Empty keeps Pico's.
 * The lists are separated by spaces. 16 kHz 16-bit PCM goes to stdout and the trace to stderr.
 *
 * Pico's processing units pass items to each other through picodata_cbPutItem. This program
 * interposes that function to override and trace them. picodata.h documents the item format.
 */
#define _GNU_SOURCE
#include <dlfcn.h>
#include <math.h>
#include <picoapi.h>
#include <picodata.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define ENGINE_MEMORY_BYTES 8000000
#define LOG_F0_SCALE 1024.0
#define STATE_COUNT 5
#define STATE_SIZE_BYTES 6
#define FRAME_PHONE_OFFSET 0
#define FRAME_F0_OFFSET 2
#define FRAME_UNRECTIFIED_F0_OFFSET 6

typedef struct {
  uint8_t type, info1, info2, length, payload[UINT8_MAX];
} Item;

/* The unread part of each list argument. */
typedef struct {
  char *words, *durations, *frequencies;
} Overrides;

static Overrides overrides;

static void check_status(int status, const char *operation) {
  if (status >= 0) return;
  fprintf(stderr, "%s failed with status %d\n", operation, status);
  exit(EXIT_FAILURE);
}

static double read_number(char **list) { return strtod(*list, list); }

static uint16_t read_uint16(const uint8_t *bytes) { return bytes[0] | bytes[1] << 8; }

static void write_uint16(uint8_t *bytes, uint16_t value) {
  bytes[0] = value;
  bytes[1] = value >> 8;
}

static void override_item(Item *item, Overrides *unread) {
  if (item->type == PICODATA_ITEM_BOUND && item->info1 == PICODATA_ITEMINFO1_BOUND_PHR2) {
    /* A boundary that Pico predicts must not become a pause; only commas do. */
    item->info1 = PICODATA_ITEMINFO1_BOUND_PHR3;
  } else if (item->type == PICODATA_ITEM_WORDPHON && *unread->words) {
    item->info2 = PICODATA_ACC0 + read_number(&unread->words);
    int symbol_count = read_number(&unread->words);
    if (symbol_count > 0) item->length = symbol_count;
    for (int index = 0; index < symbol_count; index++) {
      item->payload[index] = read_number(&unread->words);
    }
  } else if (item->type == PICODATA_ITEM_PHONE && *unread->durations) {
    for (int state = 0; state < STATE_COUNT; state++) {
      write_uint16(item->payload + state * STATE_SIZE_BYTES, read_number(&unread->durations));
    }
  } else if (item->type == PICODATA_ITEM_FRAME_PAR && *unread->frequencies) {
    uint16_t log_f0 = lround(log(read_number(&unread->frequencies)) * LOG_F0_SCALE);
    int is_voiced = read_uint16(item->payload + FRAME_F0_OFFSET) != 0;
    if (is_voiced) {
      write_uint16(item->payload + FRAME_F0_OFFSET, log_f0);
      write_uint16(item->payload + FRAME_UNRECTIFIED_F0_OFFSET, log_f0);
    }
  }
}

static void trace_payload(const Item *item) {
  for (int index = 0; index < item->length; index++) fprintf(stderr, " %d", item->payload[index]);
  fprintf(stderr, "\n");
}

static void trace_item(const Item *item) {
  if (item->type == PICODATA_ITEM_WORDPHON) {
    fprintf(stderr, "word");
    trace_payload(item);
  } else if (item->type == PICODATA_ITEM_SYLLPHON) {
    fprintf(stderr, "syllable %d", item->info1);
    trace_payload(item);
  } else if (item->type == PICODATA_ITEM_PHONE) {
    fprintf(stderr, "phone %d", item->info1);
    for (int state = 0; state < STATE_COUNT; state++) {
      fprintf(stderr, " %d", read_uint16(item->payload + state * STATE_SIZE_BYTES));
    }
    fprintf(stderr, "\n");
  } else if (item->type == PICODATA_ITEM_FRAME_PAR) {
    fprintf(stderr, "frame %d %f\n", read_uint16(item->payload + FRAME_PHONE_OFFSET),
            read_uint16(item->payload + FRAME_F0_OFFSET) / LOG_F0_SCALE);
  }
}

pico_status_t picodata_cbPutItem(picodata_CharBuffer buffer, const picoos_uint8 *source,
                                 const picoos_uint16 capacity, picoos_uint16 *length) {
  static __typeof__(picodata_cbPutItem) *put_item;
  static picodata_CharBuffer sentence_analysis_buffer;
  if (!put_item) put_item = dlsym(RTLD_NEXT, "picodata_cbPutItem");

  /* Two units emit every word. The first assigns no accents, so its items pass unchanged. */
  if (!sentence_analysis_buffer && source[0] == PICODATA_ITEM_WORDPHON) {
    sentence_analysis_buffer = buffer;
  }
  if (buffer == sentence_analysis_buffer) return put_item(buffer, source, capacity, length);

  Item item;
  memcpy(&item, source, PICODATA_ITEM_HEADSIZE + ((const Item *)source)->length);
  Overrides unread = overrides;
  override_item(&item, &unread);
  pico_status_t status = put_item(buffer, (const picoos_uint8 *)&item, sizeof item, length);

  /* After a buffer overflow the unit emits the same item again. */
  if (status == PICO_OK) {
    overrides = unread;
    trace_item(&item);
  }
  return status;
}

static pico_Engine create_engine(char **resource_paths, int resource_count) {
  const pico_Char *voice_name = (const pico_Char *)"voice";
  pico_System system;
  check_status(pico_initialize(calloc(1, ENGINE_MEMORY_BYTES), ENGINE_MEMORY_BYTES, &system),
               "pico_initialize");
  check_status(pico_createVoiceDefinition(system, voice_name), "pico_createVoiceDefinition");
  for (int index = 0; index < resource_count; index++) {
    pico_Resource resource;
    pico_Retstring resource_name;
    check_status(pico_loadResource(system, (pico_Char *)resource_paths[index], &resource),
                 resource_paths[index]);
    check_status(pico_getResourceName(system, resource, resource_name), "pico_getResourceName");
    check_status(pico_addResourceToVoiceDefinition(system, voice_name, (pico_Char *)resource_name),
                 "pico_addResourceToVoiceDefinition");
  }
  pico_Engine engine;
  check_status(pico_newEngine(system, voice_name, &engine), "pico_newEngine");
  return engine;
}

static void write_samples(pico_Engine engine) {
  int status;
  do {
    int16_t samples[256];
    pico_Int16 byte_count, data_type;
    status = pico_getData(engine, samples, sizeof samples, &byte_count, &data_type);
    check_status(status, "pico_getData");
    fwrite(samples, 1, byte_count, stdout);
  } while (status == PICO_STEP_BUSY);
}

int main(int argc, char **argv) {
  if (argc != 7) {
    fprintf(stderr, "Expected 6 arguments, received %d\n", argc - 1);
    return EXIT_FAILURE;
  }
  setvbuf(stderr, NULL, _IOFBF, BUFSIZ);
  pico_Engine engine = create_engine(argv + 1, 2);
  const pico_Char *text = (const pico_Char *)argv[3];
  overrides = (Overrides){.words = argv[4], .durations = argv[5], .frequencies = argv[6]};

  /* The terminating null byte flushes the engine. */
  for (int unsent_count = strlen(argv[3]) + 1; unsent_count > 0;) {
    pico_Int16 sent_count;
    check_status(pico_putTextUtf8(engine, text, unsent_count, &sent_count), "pico_putTextUtf8");
    text += sent_count;
    unsent_count -= sent_count;
    write_samples(engine);
  }
  return EXIT_SUCCESS;
}
