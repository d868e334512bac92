import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@/__tests__/renderApp";
import { getLevelSentences, getLessons } from "@/data/course";
import { sectionSchema } from "@/domain/content";
import { getLessonResultKey } from "@/storage/keys";

import { createMemoryKeyValueStore } from "../../../../dev/memoryKeyValueStore";

async function createStoreWithLevelCompleted() {
  const keyValueStore = createMemoryKeyValueStore();
  const lessons = sectionSchema.options.flatMap((section) => getLessons(1, section));
  await keyValueStore.multiSet(
    lessons.map(({ id }) => [
      getLessonResultKey(id),
      JSON.stringify({ lessonId: id, bestStars: 9, completedAt: "2027-01-11T09:00:00.000Z" }),
    ]),
  );
  return keyValueStore;
}

describe("the Continue card", () => {
  it("opens the first sentence on the first run", async () => {
    await renderApp();

    await pressControl(/^Start here · Lesson 1/);

    expect(screen.getByLabelText(getLevelSentences(1)[0].text)).toBeOnTheScreen();
  });

  it("resumes an unfinished lesson at its next sentence", async () => {
    await renderApp({ history: "one" });

    await pressControl("Continue · Lesson 1. Yes/no questions. 1 of 6 sentences");

    expect(screen.getByLabelText(getLevelSentences(1)[1].text)).toBeOnTheScreen();
  });

  it("offers the next open lesson", async () => {
    await renderApp({ history: "twoDays" });

    expect(screen.getByRole("button", { name: /^Up next · Lesson 1. Rhythm/ })).toBeOnTheScreen();
  });

  it("offers a replay when no open lesson is left", async () => {
    await renderApp({ history: "gaps" });

    expect(screen.getByRole("button", { name: /^Play again/ })).toBeOnTheScreen();
  });
});

it("offers Premium after the free lessons", async () => {
  await renderApp({ history: "gaps" });

  await pressControl("See Premium");

  expect(screen.getByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
});

it("offers another level after the last lesson", async () => {
  await renderApp({ premium: true, keyValueStore: await createStoreWithLevelCompleted() });

  await pressControl("Change level");

  expect(screen.getAllByRole("radio")).toHaveLength(6);
});

it("shows the completed lessons of a section", async () => {
  await renderApp({ history: "twoDays" });

  expect(screen.getByRole("button", { name: "Intonation. 2 of 10 lessons" })).toBeOnTheScreen();
});

it("opens Statistics from the streak badge", async () => {
  await renderApp({ history: "twoDays" });

  await pressControl("2 days in a row. Open Statistics");

  expect(screen.getByRole("heading", { name: "Statistics" })).toBeOnTheScreen();
});

it("changes the level from the level chip", async () => {
  await renderApp();

  await pressControl("Level: Grade 1–2. Change level");
  await pressControl(/^Grade 5–6/, "radio");
  await pressControl("Done");

  expect(screen.getByRole("button", { name: "Rhythm & Tempo. 0 of 3 lessons" })).toBeOnTheScreen();
});

it("opens the Paywall from the locked Mixed tile", async () => {
  await renderApp();

  await pressControl("Mixed lessons. Locked. Needs Premium");

  expect(screen.getByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
});
