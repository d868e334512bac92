import { exportBundle, PLATFORMS } from "./bundles/exportBundle";
import { findBundleProblems } from "./bundles/findBundleProblems";

for (const platform of PLATFORMS) {
  const problems = findBundleProblems(exportBundle(platform));
  problems.forEach((problem) => console.error(`${platform}: ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`${platform}: all clips, only the fonts in use, and nothing from dev/`);
}
