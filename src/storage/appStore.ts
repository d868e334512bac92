import type { Pattern } from "@/domain/content";
import { type Entitlement, entitlementSchema } from "@/domain/entitlement";
import {
  type Attempt,
  type LessonProgress,
  type LessonResult,
  lessonResultSchema,
  unfinishedLessonSchema,
} from "@/domain/progress";
import { type Settings, settingsSchema } from "@/domain/settings";

import { AttemptLog } from "./attemptLog";
import {
  APP_KEY_PREFIX,
  assertSupportedFormat,
  ATTEMPTS_KEY_PREFIX,
  ENTITLEMENT_KEY,
  getLessonResultKey,
  LESSON_RESULT_KEY_PREFIX,
  SETTINGS_KEY,
  UNFINISHED_LESSON_KEY,
} from "./keys";
import type { KeyValueStore } from "./keyValueStore";
import { RecordStore } from "./recordStore";
import { WriteQueue } from "./writeQueue";

/** Everything that is held in memory. The attempts themselves are read on demand. */
export interface AppData {
  settings: Settings;
  lessonResults: Record<string, LessonResult>;
  unfinishedLesson: LessonProgress | null;
  entitlement: Entitlement | null;
  /** The local dates that have an attempt, in ascending order. */
  practiceDates: string[];
  isSaveFailing: boolean;
}

/** The learner's data. Each save changes memory at once and is written in the background. */
export class AppStore {
  private readonly listeners = new Set<() => void>();
  private readonly writeQueue = new WriteQueue((isSaveFailing) => this.setData({ isSaveFailing }));
  private readonly recordStore: RecordStore;
  private readonly attemptLog: AttemptLog;
  private data: AppData;

  /** Rejects if a read fails, so that no store exists that could overwrite unread data. */
  static async open(keyValueStore: KeyValueStore, defaultSettings: Settings): Promise<AppStore> {
    const store = new AppStore(keyValueStore, defaultSettings);
    await store.loadData();
    return store;
  }

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly defaultSettings: Settings,
  ) {
    this.recordStore = new RecordStore(keyValueStore, this.writeQueue);
    this.attemptLog = new AttemptLog(keyValueStore, this.writeQueue);
    this.data = createEmptyData(defaultSettings);
  }

  getData(): AppData {
    return this.data;
  }

  /** Calls `listener` after each change, until the returned function is called. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  updateSettings(changes: Partial<Settings>): void {
    const settings = { ...this.data.settings, ...changes };
    this.recordStore.saveRecord(SETTINGS_KEY, settings);
    this.setData({ settings });
  }

  saveLessonResult(result: LessonResult): void {
    this.recordStore.saveRecord(getLessonResultKey(result.lessonId), result);
    this.setData({ lessonResults: { ...this.data.lessonResults, [result.lessonId]: result } });
  }

  saveUnfinishedLesson(unfinishedLesson: LessonProgress | null): void {
    this.recordStore.saveRecord(UNFINISHED_LESSON_KEY, unfinishedLesson);
    this.setData({ unfinishedLesson });
  }

  saveEntitlement(entitlement: Entitlement): void {
    this.recordStore.saveRecord(ENTITLEMENT_KEY, entitlement);
    this.setData({ entitlement });
  }

  saveAttempt(attempt: Attempt): void {
    this.attemptLog.appendAttempt(attempt);
    const { practiceDates } = this.data;
    // The search starts at the end, where today's date is.
    if (practiceDates.lastIndexOf(attempt.localDate) === -1) {
      this.setData({ practiceDates: [...practiceDates, attempt.localDate].sort() });
    }
  }

  readAttempts(localDates: string[], patterns?: readonly Pattern[]): Promise<Attempt[]> {
    return this.attemptLog.readAttempts(localDates, patterns);
  }

  /** Tries every write that has not yet succeeded. Never rejects. */
  flushWrites(): Promise<void> {
    return this.writeQueue.flush();
  }

  /** Removes every key of the app. If that fails, it rejects and leaves memory unchanged. */
  clearData(): Promise<void> {
    return this.writeQueue.runExclusive(async () => {
      const allKeys = await this.keyValueStore.getAllKeys();
      const appKeys = allKeys.filter((key) => key.startsWith(APP_KEY_PREFIX));
      await this.keyValueStore.multiRemove(appKeys);
      this.writeQueue.discardPendingWrites();
      this.recordStore.discardCorruptValues();
      this.attemptLog.discardUnsavedAttempts();
      this.setData(createEmptyData(this.defaultSettings));
    });
  }

  private async loadData(): Promise<void> {
    const keys = await this.keyValueStore.getAllKeys();
    assertSupportedFormat(keys);
    const lessonResultKeys = keys.filter((key) => key.startsWith(LESSON_RESULT_KEY_PREFIX));
    const [settings, lessonResults, unfinishedLesson, entitlement] = await Promise.all([
      this.recordStore.readRecord(SETTINGS_KEY, settingsSchema),
      this.recordStore.readRecords(lessonResultKeys, lessonResultSchema),
      this.recordStore.readRecord(UNFINISHED_LESSON_KEY, unfinishedLessonSchema),
      this.recordStore.readRecord(ENTITLEMENT_KEY, entitlementSchema),
    ]);
    this.setData({
      settings: settings ?? this.defaultSettings,
      lessonResults: Object.fromEntries(lessonResults.map((result) => [result.lessonId, result])),
      unfinishedLesson,
      entitlement,
      practiceDates: keys
        .filter((key) => key.startsWith(ATTEMPTS_KEY_PREFIX))
        .map((key) => key.slice(ATTEMPTS_KEY_PREFIX.length))
        .sort(),
    });
  }

  private setData(changes: Partial<AppData>): void {
    this.data = { ...this.data, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}

function createEmptyData(settings: Settings): AppData {
  return {
    settings,
    lessonResults: {},
    unfinishedLesson: null,
    entitlement: null,
    practiceDates: [],
    isSaveFailing: false,
  };
}
