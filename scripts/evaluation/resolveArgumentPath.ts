import path from "node:path";

/** npm runs a script in the project root, and sets `INIT_CWD` to the directory of the invocation. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", argumentPath);
}
