import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { WaveFile } from "wavefile";

import { createRecording, createSentence, createVowel } from "@/analysis/__tests__/testSignals";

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
  return spawnSync(process.execPath, nodeArguments, {
    encoding: "utf8",
    env: { ...process.env, INIT_CWD: temporaryDirectory },
  });
}

function parseLines(stdout: string) {
  return stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

describe("analyze", () => {
  it("prints one line for each WAV file, at any rate, depth and channel count", () => {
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

    const { stdout } = runScript(
      "analyze",
      "--sentence",
      sentence.id,
      path.resolve(sentence.modelAudioUS),
    );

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

  it("reports an unreadable file, analyzes the others and fails", () => {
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

  it("resolves a relative path against INIT_CWD, and prints it as given", () => {
    writeWavFile("relative.wav", QUESTION);

    expect(parseLines(runScript("analyze", "relative.wav").stdout)).toMatchObject([
      { filePath: "relative.wav", detectedEnding: "rising" },
    ]);
  });

  it("detects speech in a stereo file with one inverted channel", () => {
    const wav = new WaveFile();
    wav.fromScratch(2, 16_000, "32f", [QUESTION, QUESTION.map((sample) => -sample)]);

    const { stdout } = runScript("analyze", writeFixture("inverted.wav", wav.toBuffer()));

    expect(parseLines(stdout)).toMatchObject([{ detectedEnding: "rising" }]);
  });

  it("rejects a truncated WAV file", () => {
    const bytes = readFileSync(writeWavFile("complete.wav", QUESTION));
    const filePath = writeFixture("half.wav", bytes.subarray(0, bytes.length / 2));

    expect(runScript("analyze", filePath)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("truncated"),
    });
  });

  it("reads WAV files whose data size is a streaming placeholder", () => {
    const bytes = readFileSync(writeWavFile("complete.wav", QUESTION));
    const filePaths = [0, 0x7fff_f000, 0xffff_ffff].map((placeholder) => {
      bytes.writeUInt32LE(placeholder, bytes.indexOf("data") + "data".length);
      return writeFixture(`streamed-${placeholder}.wav`, bytes);
    });

    expect(parseLines(runScript("analyze", ...filePaths).stdout)).toMatchObject(
      filePaths.map(() => ({ detectedEnding: "rising" })),
    );
  });

  it("rejects an unknown sentence id", () => {
    expect(runScript("analyze", "--sentence", "l9-999", "any.wav")).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("l9-999"),
    });
  });
});

describe("evaluate", () => {
  const QUESTION_ENTRY = {
    id: "question",
    file: "question.wav",
    group: "natural",
    condition: "learner",
    speakerType: "female",
    expectedEnding: "rising",
    referenceLivelinessSemitones: null,
    speechStartMs: 300,
    speechEndMs: 1300,
    referencePitchFile: null,
  };

  /** Gives every measure at least one case, and meets every target. */
  const COMPLETE_MANIFEST = [
    QUESTION_ENTRY,
    { ...QUESTION_ENTRY, group: "resynthesized" },
    {
      ...QUESTION_ENTRY,
      file: "paused.wav",
      group: "degraded",
      speechEndMs: 2700,
      referencePausesMs: [{ startMs: 1300, endMs: 1700 }],
    },
    {
      ...QUESTION_ENTRY,
      file: "monotone.wav",
      condition: "monotone",
      expectedEnding: "level",
      referenceLivelinessSemitones: 0,
      referencePitchFile: "monotone.json",
    },
    {
      ...QUESTION_ENTRY,
      file: "room.wav",
      group: "nonspeech",
      expectedEnding: "none",
      speechStartMs: null,
      speechEndMs: null,
    },
  ];

  beforeAll(() => {
    const sentence = createSentence(210, 8);
    writeWavFile("question.wav", QUESTION);
    writeWavFile("paused.wav", createRecording(300, sentence, 400, sentence, 400));
    writeWavFile("monotone.wav", createRecording(300, createVowel(210, 0, [1000, 0]), 400));
    writeWavFile("room.wav", createRecording(1000));
    writeFixture(
      "monotone.json",
      JSON.stringify({ hopMs: 20, firstFrameCenterMs: 800, f0Hz: [210] }),
    );
  });

  it.each([
    ["meets every target", COMPLETE_MANIFEST, 0],
    [
      "misses a target",
      [...COMPLETE_MANIFEST, { ...QUESTION_ENTRY, expectedEnding: "falling" }],
      1,
    ],
    ["has no case for a measure", [QUESTION_ENTRY], 1],
  ])("sets the exit status for a corpus that %s", (_, manifest, expectedStatus) => {
    writeFixture("manifest.json", JSON.stringify(manifest));

    expect(runScript("evaluate", ".")).toMatchObject({ status: expectedStatus, stderr: "" });
  });
});

it.each(["analyze", "evaluate", "evaluateRhythm"])(
  "prints the usage of %s for --help",
  (scriptName) => {
    expect(runScript(scriptName, "--help")).toMatchObject({
      status: 0,
      stdout: expect.stringContaining("Usage:"),
    });
  },
);
