import { screen } from "@testing-library/react-native";

import { advanceTime, changeAppState, pressControl, renderApp } from "@/__tests__/renderApp";

import { createMemoryKeyValueStore } from "../../../../dev/memoryKeyValueStore";

const MONDAY_NOON = new Date(2027, 0, 11, 12);

beforeEach(() => jest.setSystemTime(MONDAY_NOON));

async function openStatistics(options?: Parameters<typeof renderApp>[0]): Promise<void> {
  await renderApp(options);
  await pressControl(/Open Statistics$/);
}

async function returnOnDate(date: Date): Promise<void> {
  jest.setSystemTime(date);
  await changeAppState("active");
  await advanceTime(100);
}

describe("with no attempts", () => {
  it("invites the learner to practise", async () => {
    await openStatistics();

    expect(screen.getByText("Practise a lesson to see your progress.")).toBeOnTheScreen();
  });

  it("leads to the lessons", async () => {
    await openStatistics();

    await pressControl("Choose a lesson");

    expect(screen.getByRole("heading", { name: "Intonation" })).toBeOnTheScreen();
  });
});

it("loads the statistics on Try again after a failed read", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await renderApp({ keyValueStore, history: "one" });
  jest.spyOn(keyValueStore, "multiGet").mockRejectedValueOnce(new Error("Read failure"));
  await pressControl(/Open Statistics$/);

  await pressControl("Try again");

  expect(screen.getByRole("heading", { name: "Right endings" })).toBeOnTheScreen();
});

describe("Streak", () => {
  it("shows 2 after attempts on two consecutive days", async () => {
    await openStatistics({ history: "twoDays" });

    expect(screen.getByRole("heading", { name: "2-day streak" })).toBeOnTheScreen();
  });

  it("describes each day in words", async () => {
    await openStatistics({ history: "twoDays" });

    expect(screen.getByLabelText("Saturday: not practised")).toBeOnTheScreen();
    expect(screen.getByLabelText("Sunday: practised")).toBeOnTheScreen();
    expect(screen.getByLabelText("Today: practised")).toBeOnTheScreen();
  });

  it("keeps the best streak after the current one ends", async () => {
    await openStatistics({ history: "twoDays" });

    await returnOnDate(new Date(2027, 0, 13, 12));

    expect(screen.getByRole("heading", { name: "Start a new streak today" })).toBeOnTheScreen();
    expect(screen.getByText("Best: 2 days")).toBeOnTheScreen();
  });
});

describe("accuracy", () => {
  it("states a practised pattern's percentage", async () => {
    await openStatistics({ history: "twoDays" });

    expect(screen.getByLabelText("Yes/no questions: 83% right")).toBeOnTheScreen();
  });

  it("distinguishes an unpractised pattern from 0%", async () => {
    await openStatistics({ history: "weakSpot" });

    expect(screen.getByLabelText("Wh- questions: 0% right")).toBeOnTheScreen();
    expect(screen.getByLabelText("Statements: not practised yet")).toBeOnTheScreen();
  });
});

describe("Weak spot", () => {
  it("lists wh- questions after 5 wrong attempts, locked in free use", async () => {
    await openStatistics({ history: "weakSpot" });

    await pressControl("Practise this: Wh- questions. Locked. Needs Premium");

    expect(screen.getByRole("heading", { name: "Pitchlark Premium" })).toBeOnTheScreen();
  });

  it("opens a lesson of 8 sentences with Premium", async () => {
    await openStatistics({ history: "weakSpot", premium: true });

    await pressControl("Practise this: Wh- questions");

    expect(screen.getByLabelText(/1 of 8/)).toBeOnTheScreen();
  });

  it("says when there is none", async () => {
    await openStatistics({ history: "one" });

    expect(screen.getByRole("heading", { name: "No weak spots so far" })).toBeOnTheScreen();
  });
});

describe("liveliness", () => {
  it("describes the chart in words, newest day first", async () => {
    await openStatistics({ history: "gaps" });

    expect(
      screen.getByRole("img", { name: /newest first\. 10 Jan: lively\..* 15 Dec: flat\.$/ }),
    ).toBeOnTheScreen();
  });

  it("counts the lively days among the practice days", async () => {
    await openStatistics({ history: "gaps" });

    expect(screen.getByText("Lively on 5 of 8 practice days.")).toBeOnTheScreen();
  });

  it("says when the last 30 days have no attempt", async () => {
    await openStatistics({ history: "one" });

    await returnOnDate(new Date(2027, 1, 10, 12));

    expect(screen.getByText(/^No practice in the last 30 days/)).toBeOnTheScreen();
  });
});

describe("Reset data", () => {
  it("returns to Setup after the confirmation, also with no attempts", async () => {
    await openStatistics();
    await pressControl("Reset data");

    await pressControl("Erase everything");

    expect(screen.getByText("Where do you go to school?")).toBeOnTheScreen();
  });

  it("erases nothing when it is declined", async () => {
    await openStatistics({ history: "twoDays" });
    await pressControl("Reset data");

    await pressControl("Keep my data");

    expect(screen.getByRole("heading", { name: "2-day streak" })).toBeOnTheScreen();
  });

  it("shows a failure and can be repeated", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await openStatistics({ keyValueStore });
    jest.spyOn(keyValueStore, "multiRemove").mockRejectedValue(new Error("Write failure"));
    await pressControl("Reset data");

    await pressControl("Erase everything");

    expect(screen.getByRole("alert", { name: "We couldn’t erase your data" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Erase everything" })).toBeEnabled();
  });
});
