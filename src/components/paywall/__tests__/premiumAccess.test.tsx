import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@/__tests__/renderApp";
import { answerGate } from "@/components/parental-gate/__tests__/answerGate";
import { getLessons, getLessonSentences } from "@/data/course";
import type { Section } from "@/domain/content";

function getFirstSentenceText(section: Section, lessonIndex: number): string {
  return getLessonSentences(getLessons(1, section)[lessonIndex - 1])[0].text;
}

async function openIntonationLesson3(): Promise<void> {
  await renderApp({ history: "weakSpot" });
  await pressControl(/^Intonation\./);
  await pressControl(/Lesson 3 /);
}

describe("Free lock", () => {
  it("opens the Paywall for Intonation lesson 3", async () => {
    await openIntonationLesson3();

    expect(screen.getByRole("heading", { name: "Pitchlark Premium" })).toBeOnTheScreen();
  });

  it("opens Rhythm lesson 1 freely", async () => {
    await renderApp();
    await pressControl(/^Rhythm & Tempo\./);

    await pressControl(/^Lesson 1\./);

    expect(screen.getByLabelText(getFirstSentenceText("rhythm", 1))).toBeOnTheScreen();
  });
});

describe("Purchase", () => {
  beforeEach(async () => {
    await openIntonationLesson3();
    await pressControl(/^Weekly/, "radio");
    await pressControl("Subscribe");
    await answerGate();
    await pressControl("Continue");
  });

  it("returns to the lesson list with every lesson unlocked", () => {
    expect(screen.getAllByRole("button", { name: /Lesson \d+ · goes/ })).toHaveLength(10);
    expect(screen.queryByRole("button", { name: /Locked/ })).toBeNull();
  });

  it("opens the lesson that was locked", async () => {
    await pressControl(/Lesson 3 /);

    expect(screen.getByLabelText(getFirstSentenceText("intonation", 3))).toBeOnTheScreen();
  });

  it("unlocks Mixed lessons", async () => {
    await pressControl("Back");
    await pressControl(/^Mixed lessons\./);

    await pressControl(/^Lesson 1\./);

    expect(screen.getByLabelText(getFirstSentenceText("mixed", 1))).toBeOnTheScreen();
  });

  it("unlocks Practise this", async () => {
    await pressControl("Back");

    await pressControl(/Open Statistics$/);

    expect(screen.getByRole("button", { name: "Practise this: Wh- questions" })).toBeOnTheScreen();
  });
});
