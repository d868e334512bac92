import { test } from "./fixtures";
import { scrollToEnd } from "../support/scrolling";

test("Statistics without attempts", async ({ app, captureScreen }) => {
  await app.launchToHome();
  await app.openTab("statistics");
  await captureScreen("statistics-empty", app.getText("statistics.emptyMessage"));
});

for (const { name, scenario } of [
  { name: "statistics", scenario: { history: "month" } },
  { name: "statistics-one-attempt", scenario: { history: "one" } },
  { name: "statistics-gaps", scenario: { history: "gaps" } },
  { name: "statistics-year", scenario: { history: "year" } },
  { name: "statistics-premium", scenario: { history: "weakSpot", premium: true } },
] as const) {
  test(`Statistics with the history "${scenario.history}"`, async ({ app, captureScreen }) => {
    await app.launchToHome(scenario);
    await app.openTab("statistics");
    await captureScreen(name, app.getText("statistics.accuracy.title"));
    await captureScreen(`${name}-trend`, await scrollToEnd(app.getButton("resetData.action")));
  });
}

test("Statistics after a long break", async ({ app, page, captureScreen }) => {
  await app.launchToHome({ history: "twoDays" });
  await page.clock.setSystemTime("2027-06-01T12:00:00");
  await app.launchToHome();
  await app.openTab("statistics");
  await captureScreen("statistics-no-streak", app.getText("statistics.streak.none"));
  await captureScreen(
    "statistics-no-trend",
    await scrollToEnd(app.getText("statistics.liveliness.empty")),
  );
});

test("Statistics that cannot be read", async ({ app, page, captureScreen }) => {
  await app.launchToHome({ history: "month" });
  await page.evaluate(() => {
    Storage.prototype.getItem = (key) => {
      throw new Error(`The test rejects the read of ${key}`);
    };
  });
  await app.openTab("statistics");
  await captureScreen("statistics-error", app.getText("statistics.errorTitle"));
});

test("Reset data", async ({ app, captureScreen }) => {
  await app.launchToHome({ history: "month", storage: "writeFailure" });
  await app.openTab("statistics");
  await app.pressButton("resetData.action");
  await captureScreen("reset-data", app.getText("resetData.title"));
  await app.pressButton("resetData.confirm");
  await captureScreen("reset-data-failed", app.getText("resetData.failureTitle"));
});
