import { addDays, addYears } from "date-fns";

import { LAUNCH_TIME, test } from "./fixtures";
import { scrollToEnd } from "../support/scrolling";

test("Settings and its pickers", async ({ app, captureScreen }) => {
  await app.launchToHome({ gradeSystem: "hk" });
  await app.openTab("settings");
  await captureScreen("settings", app.getText("settings.slowDefault"));
  for (const [setting, name] of [
    ["gradeSystem", "grade-system"],
    ["level", "level"],
    ["explLang", "language"],
    ["accent", "accent"],
  ] as const) {
    await app.pressButton("settings.rowLabel", {
      name: app.translate(`settings.names.${setting}`),
    });
    await captureScreen(`settings-${name}`, app.getText(`settings.descriptions.${setting}`));
    await app.pressButton("settings.done");
  }
  await captureScreen("settings-about", await scrollToEnd(app.getText("settings.scope")));
  await app.pressButton("premiumSettings.restore");
  await captureScreen(
    "settings-nothing-to-restore",
    app.getText("billingOutcomes.nothingToRestore.title"),
  );
});

test("Settings with Premium", async ({ app, page, captureScreen }) => {
  await app.launchToHome({ premium: true, gradeSystem: "adult" });
  await app.openTab("settings");
  await app.getText("premiumSettings.activeUntil").scrollIntoViewIfNeeded();
  await captureScreen("settings-premium", app.getText("premiumSettings.activeUntil"));

  await page.clock.setSystemTime(addDays(addYears(LAUNCH_TIME, 1), 1));
  await app.launchToHome({ billing: "unavailable" });
  await app.openTab("settings");
  await app.getText("premiumSettings.renewalUnconfirmed").scrollIntoViewIfNeeded();
  await captureScreen("settings-grace-period", app.getText("premiumSettings.renewalUnconfirmed"));
  await app.pressButton("premiumSettings.manage");
  await captureScreen("settings-manage-failed", app.getText("premiumSettings.manageFailedTitle"));
});

test("Legal pages", async ({ app, page, captureScreen }) => {
  await app.launchToHome();
  await app.openTab("settings");
  for (const legalPage of ["privacy", "terms"] as const) {
    await app.pressButton(`legal.${legalPage}.title`);
    await captureScreen(`legal-${legalPage}`, app.getText(`legal.${legalPage}.summary`));
    await app.pressButton("common.back");
  }
  await app.pressButton("legal.licences.title");
  await captureScreen("legal-licences", app.getText("legal.licences.summary"));
  await app.getText("legal.licences.font").click();
  await captureScreen("legal-licence-text", page.getByRole("button", { expanded: true }));
});
