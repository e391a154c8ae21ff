import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { text } from "node:stream/consumers";

const SERVER_DIRECTORY = path.resolve(__dirname, "../../../server");

/** Resolves to the path in `ROCKHEAD_SERVER_BINARY`, or else to that of a build made with cargo. */
export async function resolveServerBinary(profile: "dev" | "release" = "dev"): Promise<string> {
  if (process.env.ROCKHEAD_SERVER_BINARY) return path.resolve(process.env.ROCKHEAD_SERVER_BINARY);

  const cargo = spawn(
    "cargo",
    ["build", "--locked", `--profile=${profile}`, "--message-format=json-render-diagnostics"],
    { cwd: SERVER_DIRECTORY, stdio: ["ignore", "pipe", "inherit"] },
  );
  await once(cargo, "spawn").catch((cause: unknown) => {
    throw new Error("Cannot run cargo. Install Rust, or set ROCKHEAD_SERVER_BINARY.", { cause });
  });
  const executable = findExecutable(await text(cargo.stdout));
  if (!executable) throw new Error("cargo build failed; its diagnostics are above.");
  return executable;
}

function findExecutable(cargoMessages: string): string | null | undefined {
  return cargoMessages
    .split("\n")
    .filter((line) => line.startsWith("{"))
    .map((line) => (JSON.parse(line) as { executable?: string | null }).executable)
    .find(Boolean);
}
