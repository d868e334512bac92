import { screen } from "@testing-library/react-native";

import { press, renderApp } from "@/__tests__/renderApp";
import { answerGate } from "@/components/parental-gate/__tests__/answerGate";
import { getLessons, getLessonSentences } from "@/data/course";
import type { Section } from "@/domain/content";

function getFirstSentenceText(section: Section, lessonIndex: number): string {
  return getLessonSentences(getLessons(1, section)[lessonIndex - 1])[0].text;
}

async function openIntonationLesson3(): Promise<void> {
  await renderApp({ history: "weakSpot" });
  await press(/^Intonation\./);
  await press(/Lesson 3 /);
}

describe("Free lock", () => {
  it("opens the Paywall for Intonation lesson 3", async () => {
    await openIntonationLesson3();

    expect(screen.getByRole("heading", { name: "Pitchlark Premium" })).toBeOnTheScreen();
  });

  it("opens Rhythm lesson 1 freely", async () => {
    await renderApp();
    await press(/^Rhythm & Tempo\./);

    await press(/^Lesson 1\./);

    expect(screen.getByLabelText(getFirstSentenceText("rhythm", 1))).toBeOnTheScreen();
  });
});

describe("Purchase", () => {
  beforeEach(async () => {
    await openIntonationLesson3();
    await press(/^Weekly/, "radio");
    await press("Subscribe");
    await answerGate();
    await press("Continue");
  });

  it("returns to the lesson list with every lesson unlocked", () => {
    expect(screen.getAllByRole("button", { name: /Lesson \d+ · goes/ })).toHaveLength(10);
    expect(screen.queryByRole("button", { name: /Locked/ })).toBeNull();
  });

  it("opens the lesson that was locked", async () => {
    await press(/Lesson 3 /);

    expect(screen.getByLabelText(getFirstSentenceText("intonation", 3))).toBeOnTheScreen();
  });

  it("unlocks Mixed lessons", async () => {
    await press("Back");
    await press(/^Mixed lessons\./);

    await press(/^Lesson 1\./);

    expect(screen.getByLabelText(getFirstSentenceText("mixed", 1))).toBeOnTheScreen();
  });

  it("unlocks Practise this", async () => {
    await press("Back");

    await press(/Open Statistics$/);

    expect(screen.getByRole("button", { name: "Practise this: Wh- questions" })).toBeOnTheScreen();
  });
});
