import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressControl, renderApp } from "@/__tests__/renderApp";

const LINK = { name: "Spelling Steps", url: "https://example.com/spelling-steps" };

let openUrlSpy;

beforeEach(() => {
  openUrlSpy = jest.spyOn(Linking, "openURL").mockReset().mockResolvedValue(true);
});

it("shows an empty state when there are no links", async () => {
  await renderApp({ moreAppLinks: [] });

  expect(screen.getByText("There are no other apps from us yet.")).toBeOnTheScreen();
});

it("shows a child the parental gate instead of opening a link", async () => {
  await renderApp({ moreAppLinks: [LINK] });

  await pressControl(LINK.name, "link");

  expect(screen.getByRole("heading", { name: "Ask a grown-up" })).toBeOnTheScreen();
  expect(openUrlSpy).not.toHaveBeenCalled();
});

it("opens a link at once for an adult", async () => {
  await renderApp({ moreAppLinks: [LINK], settings: { gradeSystem: "adult" } });

  await pressControl(LINK.name, "link");

  expect(openUrlSpy).toHaveBeenCalledWith(LINK.url);
});

it("reports a link that fails to open", async () => {
  openUrlSpy.mockRejectedValue(new Error("No app handles the URL"));
  await renderApp({ moreAppLinks: [LINK], settings: { gradeSystem: "adult" } });

  await pressControl(LINK.name, "link");

  expect(screen.getByRole("alert", { name: /We couldn’t open that link/ })).toBeOnTheScreen();
});
