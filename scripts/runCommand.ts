/** Runs a script's `main`. A failure prints its message, without a stack, and sets exit status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
