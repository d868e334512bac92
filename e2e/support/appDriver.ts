import { expect, type Locator, type Page } from "@playwright/test";

import type { Section } from "@/domain/content";
import type { Language } from "@/domain/settings";

import { createTextPattern, translate, type TextKey, type TextValues } from "./translator";
import type { Scenario } from "../../dev/scenario";

type Role = Parameters<Page["getByRole"]>[0];

/** Operates the app as a user does, and finds its controls by their locale keys. */
export class AppDriver {
  constructor(
    readonly page: Page,
    public language: Language,
  ) {}

  translate(key: TextKey, values?: TextValues): string {
    return translate(this.language, key, values);
  }

  getByRole(role: Role, key: TextKey, values?: TextValues): Locator {
    return this.page.getByRole(role, { name: createTextPattern(this.language, key, values) });
  }

  getButton(key: TextKey, values?: TextValues): Locator {
    return this.getByRole("button", key, values);
  }

  getText(key: TextKey, values?: TextValues): Locator {
    const pattern = createTextPattern(this.language, key, values);
    return this.page.getByText(pattern).filter({ visible: true });
  }

  /** The star chip named by `nameKey`, if it is in the given state. */
  getStar(nameKey: TextKey, state: "earned" | "notEarned"): Locator {
    return this.getByRole("img", `stars.${state}`, { name: this.translate(nameKey) });
  }

  /** The rows of the open lesson list, optionally only those with the status text `status`. */
  getLessonRows(status?: string): Locator {
    return this.getButton("lessonList.lessonLabel", status === undefined ? {} : { status });
  }

  getContinueCard(): Locator {
    return this.getButton("home.continue.label").first();
  }

  /** Loads the app with `scenario`. Stored data survives, as it does between launches. */
  async launch(scenario: Scenario = {}): Promise<void> {
    const entries = Object.entries(scenario).map(([name, value]) => [name, String(value)]);
    await this.page.goto(`/?${new URLSearchParams(entries)}`);
  }

  /** Launches past Setup in `language`, at level 1 unless `scenario` names another. */
  async launchToHome(scenario: Scenario = {}): Promise<void> {
    await this.launch({ level: 1, language: this.language, ...scenario });
    await expect(this.getByRole("tab", "tabs.home")).toBeVisible();
  }

  async pressButton(key: TextKey, values?: TextValues): Promise<void> {
    await this.getButton(key, values).click();
  }

  async openTab(tab: "home" | "statistics" | "settings"): Promise<void> {
    await this.getByRole("tab", `tabs.${tab}`).click();
  }

  /** Goes from Home to the lesson list of `section`. */
  async openSection(section: Section): Promise<void> {
    const name = this.translate(`sections.${section}`);
    await this.getButton("home.sectionLabel", { section: name }).last().click();
    await expect(this.getByRole("heading", `sections.${section}`)).toBeVisible();
  }

  /** Goes from Home to a lesson. `lessonNumber` starts at 1. */
  async openLesson(section: Section, lessonNumber: number): Promise<void> {
    await this.openSection(section);
    await this.getLessonRows()
      .nth(lessonNumber - 1)
      .click();
  }

  /** Taps the microphone and waits for the result. */
  async recordAttempt(): Promise<void> {
    await this.pressButton("practice.speakLabel");
    await expect(this.getButton("practice.retry")).toBeVisible();
  }

  async skipSentences(sentenceCount: number): Promise<void> {
    for (let index = 0; index < sentenceCount; index += 1) await this.pressButton("practice.skip");
  }

  /** Records one attempt at each of the next `sentenceCount` sentences. */
  async completeSentences(sentenceCount: number): Promise<void> {
    for (let index = 0; index < sentenceCount; index += 1) {
      await this.recordAttempt();
      await this.pressButton("practice.next");
    }
  }

  /** Enters the product of the parental gate's factors, plus `error`. */
  async answerParentalGate(error = 0): Promise<void> {
    const question = await this.page.getByText(/^\d+ × \d+ =$/).innerText();
    const [multiplicand, multiplier] = question.split(" × ").map((factor) => parseInt(factor, 10));
    for (const digit of String(multiplicand * multiplier + error)) {
      await this.page.getByRole("button", { name: digit, exact: true }).click();
    }
    await this.pressButton("parentalGate.submit");
  }
}
