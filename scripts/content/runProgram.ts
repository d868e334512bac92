import { execFile } from "node:child_process";
import { promisify } from "node:util";

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs a program to completion. Rejects, with its stderr, on a non-zero exit status. */
export function runProgram(
  programPath: string,
  programArguments: string[],
): Promise<{ stdout: Buffer; stderr: Buffer }> {
  return promisify(execFile)(programPath, programArguments, {
    encoding: "buffer",
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}
