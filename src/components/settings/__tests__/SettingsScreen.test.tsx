import { screen } from "@testing-library/react-native";

import { openTab } from "@/__tests__/openTab";
import { pressControl, renderApp } from "@/__tests__/renderApp";
import { APP_VERSION } from "@/data/appInfo";

async function openSettings(options) {
  const services = await renderApp(options);
  await openTab("Settings");
  return services;
}

it.each([
  ["Grade system: Grade 1–12", "Japan", "Grade system: Japan"],
  ["Level: Grade 1–2", /^Grade 11–12/, "Level: Grade 11–12"],
  ["Accent: American", "British", "Accent: British"],
  ["Language: English", "Français", /Français/],
])("changes the row %s", async (rowName, optionName, expectedRowName) => {
  await openSettings();
  await pressControl(rowName);
  const doneButton = screen.getByRole("button", { name: "Done" });

  await pressControl(optionName, "radio");
  // The label is read again, because a new language changes it.
  await pressControl(doneButton.props.accessibilityLabel);

  expect(screen.getByRole("button", { name: expectedRowName })).toBeOnTheScreen();
});

it("renames the level when the grade system changes", async () => {
  await openSettings({ settings: { level: 5 } });

  await pressControl(/^Grade system/);
  await pressControl("Adult learner", "radio");
  await pressControl("Done");

  expect(screen.getByRole("button", { name: "Level: Upper intermediate" })).toBeOnTheScreen();
});

it("keeps the slow voice setting after a restart", async () => {
  const { keyValueStore } = await openSettings();
  await pressControl("Slow voice first", "switch");

  screen.unmount();
  await openSettings({ keyValueStore });

  expect(screen.getByRole("switch", { name: "Slow voice first" })).toBeChecked();
});

it("shows the app version", async () => {
  await openSettings();

  expect(screen.getByText(`Version ${APP_VERSION}`)).toBeOnTheScreen();
});
