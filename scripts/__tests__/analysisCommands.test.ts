import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { WaveFile } from "wavefile";

import { createRecording, createSentence } from "@/analysis/__tests__/testSignals";

import { readSentences } from "../evaluation/readSentences";

const QUESTION = createRecording(300, createSentence(210, 8), 400);
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "pitchlark-test-"));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeFixture(fileName: string, content: string | Uint8Array): string {
  const filePath = path.join(temporaryDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function writeWavFile(
  fileName: string,
  samples: Float32Array,
  sampleRateHz = 16_000,
  bitDepth = "16",
  channelCount = 1,
): string {
  const wav = new WaveFile();
  wav.fromScratch(channelCount, 16_000, "32f", new Array(channelCount).fill(samples));
  wav.toSampleRate(sampleRateHz, { method: "linear", LPF: false });
  wav.toBitDepth(bitDepth);
  return writeFixture(fileName, wav.toBuffer());
}

function runScript(scriptName: string, ...scriptArguments: string[]) {
  const nodeArguments = ["--import", "tsx", `scripts/${scriptName}.ts`, ...scriptArguments];
  return spawnSync(process.execPath, nodeArguments, { encoding: "utf8" });
}

function parseLines(stdout: string) {
  return stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

describe("analyze", () => {
  it("prints one line for each WAV file, whatever its rate, depth and channel count", () => {
    const filePaths = [
      writeWavFile("telephone.wav", QUESTION, 8000, "8"),
      writeWavFile("stereo.wav", QUESTION, 11_025, "24", 2),
      writeWavFile("float.wav", QUESTION, 48_000, "32f"),
    ];

    expect(parseLines(runScript("analyze", ...filePaths).stdout)).toMatchObject(
      filePaths.map((filePath) => ({
        filePath,
        detectedEnding: "rising",
        speechStartMs: expect.closeTo(300, -2),
        speechEndMs: expect.closeTo(1300, -2),
      })),
    );
  });

  it("scores a bundled Rhythm clip against its sentence", () => {
    const sentence = readSentences().find(({ section }) => section === "rhythm")!;

    const { stdout } = runScript("analyze", "--sentence", sentence.id, sentence.modelAudioUS);

    expect(parseLines(stdout)).toMatchObject([
      { stars: 3, speedCategory: "natural", speedStar: true, pauseStar: true },
    ]);
  });

  it("warns when the app would stop capturing before the speech ends", () => {
    const filePath = writeWavFile("late.wav", createRecording(5000, QUESTION), 8000, "8");

    expect(parseLines(runScript("analyze", filePath).stdout)).toMatchObject([
      { detectedEnding: "rising", warning: expect.stringContaining("noSpeechTimeout") },
    ]);
  });

  it("names an unreadable file, analyzes the others and fails", () => {
    const unreadablePath = writeFixture("text.wav", "not audio");

    const { status, stdout, stderr } = runScript(
      "analyze",
      unreadablePath,
      writeWavFile("next.wav", QUESTION),
    );

    expect(stderr).toContain(unreadablePath);
    expect(parseLines(stdout)).toHaveLength(1);
    expect(status).toBe(1);
  });

  it("rejects an unknown sentence id", () => {
    expect(runScript("analyze", "--sentence", "l9-999", "any.wav")).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("l9-999"),
    });
  });
});

describe("evaluate", () => {
  it.each([
    ["rising", 0],
    ["falling", 1],
  ])("exits on a rising clip labelled %s with status %d", (expectedEnding, expectedStatus) => {
    writeWavFile("clip.wav", QUESTION);
    const entry = {
      id: "clip",
      file: "clip.wav",
      group: "natural",
      condition: "learner",
      speakerType: "female",
      expectedEnding,
      referenceLivelinessSemitones: null,
      speechStartMs: 300,
      speechEndMs: 1300,
      referencePitchFile: null,
    };
    writeFixture("manifest.json", JSON.stringify([entry]));

    expect(runScript("evaluate", temporaryDirectory).status).toBe(expectedStatus);
  });
});
