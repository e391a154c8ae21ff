/** Builds the production iOS and Android bundles and fails if either contains development code. */
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./run-expo";

const BUNDLE_DIRECTORY = "apps/mobile/dist/_expo/static/js";
const DEVELOPMENT_SOURCE = /^[./]*(dev|e2e|benchmarks)\//;
/** hermes-compiler has no binary for Linux on Arm. */
const BYTECODE_ARGUMENTS =
  process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

runExpo(["export", "--platform=ios", "--platform=android", "--source-maps", ...BYTECODE_ARGUMENTS]);

for (const platform of ["ios", "android"]) {
  const sources = listBundledSources(platform);
  assert(
    sources.includes("/apps/mobile/index.tsx"),
    `The ${platform} source map lacks the entry point`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function listBundledSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(directory, fileName), "utf8")) as { sources: string[] })
          .sources,
    );
}
