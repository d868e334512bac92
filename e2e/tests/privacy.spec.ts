import { synthesizeNamedVoice } from "../../dev/voices";
import { expect, test } from "../support/fixtures";
import { findPossibleAudioData, readStoredAttempts } from "../support/storedData";

test("a completed lesson sends nothing and stores no audio", async ({
  app,
  page,
  context,
  baseURL,
  setMicrophoneInput,
}) => {
  const outboundRequests: string[] = [];
  context.on("request", (request) => {
    const isOwnFile = request.method() === "GET" && request.url().startsWith(`${baseURL}/`);
    if (!isOwnFile) outboundRequests.push(`${request.method()} ${request.url()}`);
  });
  page.on("websocket", (socket) => outboundRequests.push(socket.url()));
  await setMicrophoneInput(synthesizeNamedVoice("rising"));
  await app.launchToHome();

  await app.openLesson("intonation", 1);
  await app.completeSentences(6);

  await expect(app.getByRole("heading", "summary.title")).toBeVisible();
  expect(await readStoredAttempts(page)).toHaveLength(6);
  expect(outboundRequests).toEqual([]);
  expect(await findPossibleAudioData(page)).toEqual([]);
});
