/** Part of every key, so that one format can never overwrite the data of another. */
const FORMAT_VERSION = 1;

/** Shared by the keys of every format version. */
export const APP_KEY_PREFIX = "pitchlark:";

const KEY_PREFIX = `${APP_KEY_PREFIX}v${FORMAT_VERSION}:`;

export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const UNFINISHED_LESSON_KEY = `${KEY_PREFIX}unfinishedLesson`;
export const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;
export const LESSON_RESULT_KEY_PREFIX = `${KEY_PREFIX}lessonResult:`;
export const ATTEMPTS_KEY_PREFIX = `${KEY_PREFIX}attempts:`;

export function getLessonResultKey(lessonId: string): string {
  return LESSON_RESULT_KEY_PREFIX + lessonId;
}

export function getAttemptsKey(localDate: string): string {
  return ATTEMPTS_KEY_PREFIX + localDate;
}

/** The key that keeps the unreadable value of `key` when `key` is replaced at `date`. */
export function getCorruptValueKey(key: string, date: Date): string {
  return `${KEY_PREFIX}corrupt:${key.slice(KEY_PREFIX.length)}:${date.toISOString()}`;
}

/** Throws if one of `keys` belongs to a format that this build cannot read. */
export function assertSupportedFormat(keys: readonly string[]): void {
  const unsupportedKey = keys.find(
    (key) => !key.startsWith(KEY_PREFIX) && key.startsWith(APP_KEY_PREFIX),
  );
  if (unsupportedKey !== undefined) {
    throw new Error(`Key "${unsupportedKey}" is not of storage format ${FORMAT_VERSION}`);
  }
}
