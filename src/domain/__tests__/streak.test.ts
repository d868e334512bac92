import { listLocalDates } from "../localDate";
import { computeStreak } from "../streak";

const TODAY = "2027-01-11";

describe("the current streak", () => {
  it.each([
    ["is 0 without attempts", [], 0],
    ["counts two consecutive days", ["2027-01-10", "2027-01-11"], 2],
    ["holds when the last attempt was yesterday", ["2027-01-09", "2027-01-10"], 2],
    ["is broken when yesterday and today have no attempt", ["2027-01-08", "2027-01-09"], 0],
    ["restarts after a gap", ["2027-01-08", "2027-01-09", "2027-01-11"], 1],
    ["holds when the clock is set back", listLocalDates("2027-01-14", 6), 6],
    ["holds when travel west returns to the day before its start", ["2027-01-12"], 1],
    ["is not hidden by a date from a clock set ahead", ["2027-01-10", TODAY, "2030-05-01"], 2],
    ["is not kept alive by a date from a clock set ahead", ["2030-05-01"], 0],
  ])("%s", (_description, practiceDates, expected) => {
    expect(computeStreak(practiceDates, TODAY).currentDayCount).toBe(expected);
  });

  it.each([
    ["the start of daylight saving", ["2027-03-13", "2027-03-14", "2027-03-15"]],
    ["the end of daylight saving", ["2027-11-06", "2027-11-07", "2027-11-08"]],
    ["a new year", ["2026-12-31", "2027-01-01", "2027-01-02"]],
    ["a leap day", ["2028-02-28", "2028-02-29", "2028-03-01"]],
  ])("continues across %s", (_description, practiceDates) => {
    expect(computeStreak(practiceDates, practiceDates[2]).currentDayCount).toBe(3);
  });
});

describe("the best streak", () => {
  it("is the longest run of dates", () => {
    const practiceDates = [...listLocalDates("2026-12-20", 4), "2027-01-10", TODAY];

    expect(computeStreak(practiceDates, TODAY).bestDayCount).toBe(4);
  });

  it("covers a whole year of daily practice", () => {
    expect(computeStreak(listLocalDates("2027-12-31", 365), TODAY).bestDayCount).toBe(365);
  });
});

it("lists the last seven days, ending with today", () => {
  expect(computeStreak(["2027-01-04", "2027-01-05", "2027-01-10"], TODAY).lastSevenDays).toEqual([
    { localDate: "2027-01-05", practised: true },
    { localDate: "2027-01-06", practised: false },
    { localDate: "2027-01-07", practised: false },
    { localDate: "2027-01-08", practised: false },
    { localDate: "2027-01-09", practised: false },
    { localDate: "2027-01-10", practised: true },
    { localDate: "2027-01-11", practised: false },
  ]);
});
