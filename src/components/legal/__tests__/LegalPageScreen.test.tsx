import { screen } from "@testing-library/react-native";

import { openTab } from "@/__tests__/openTab";
import { pressControl, renderApp } from "@/__tests__/renderApp";

async function openPage(pageName) {
  await renderApp();
  await openTab("Settings");
  await pressControl(pageName);
}

it.each([
  ["Privacy", "Your voice"],
  ["Subscription terms", "Renewing and cancelling"],
  ["Licences", "Software libraries"],
])("opens %s from Settings", async (pageName, expectedHeading) => {
  await openPage(pageName);

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

it("expands a licence to its notice", async () => {
  await openPage("Licences");

  await pressControl(/^SVOX Pico/);

  expect(screen.getByText("Copyright (C) 2008-2009 SVOX AG")).toBeOnTheScreen();
});
