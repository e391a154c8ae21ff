import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import type { LiveSocket } from "@rockhead/client-core/platform";
import { createFakeCamera } from "@rockhead/dev/fakes/fake-camera";
import { createFakeClock } from "@rockhead/dev/fakes/fake-clock";
import { createFakeFileExchange } from "@rockhead/dev/fakes/fake-file-exchange";
import { createFakeMonitor } from "@rockhead/dev/fakes/fake-monitor";
import { createFakePositionProvider } from "@rockhead/dev/fakes/fake-position-provider";
import { createFakePrinter } from "@rockhead/dev/fakes/fake-printer";
import { createMemoryKeyValueStore } from "@rockhead/dev/fakes/memory-key-value-store";
import { TextDateTimePicker } from "@rockhead/dev/fakes/text-date-time-picker";
import { createNodePhotoPlatform } from "@rockhead/dev/node/device/photo-platform";
import { openNodeSqlConnection } from "@rockhead/dev/node/device/sql-connection";
import { createTemporaryDirectory } from "@rockhead/dev/node/system/temporary-directory";
import type { Services } from "@rockhead/mobile/src/services/services";

import { createTestNetwork } from "../device/test-network";
import { getSharedServer } from "../server";
import { testCleanups } from "./test-cleanups";

/** Jest gives every asset the same module value. The only assets that the app reads are fonts. */
const FONT_PATH =
  require.resolve("@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf");

export type AppDevice = Awaited<ReturnType<typeof createAppDevice>>;

/** A phone with real SQLite and fake hardware. Its storage outlives a restart of the app. */
export async function createAppDevice() {
  const directory = await createTemporaryDirectory(testCleanups);
  const network = createTestNetwork();
  const clock = createFakeClock();
  const { takePicture, ...photoPlatform } = createNodePhotoPlatform(directory);
  const services = {
    ...photoPlatform,
    apiUrl: getSharedServer().url,
    transport: network.transport,
    WebSocket: UnconnectedSocket,
    networkMonitor: network.monitor,
    foregroundMonitor: createFakeMonitor(),
    openSqlConnection: (fileName) => openNodeSqlConnection(path.join(directory, fileName)),
    secureStore: createMemoryKeyValueStore(),
    settingsStore: createMemoryKeyValueStore(),
    clock,
    generateId: randomUUID,
    haptics: { signalSuccess: jest.fn(), signalFailure: jest.fn() },
    wakeLock: { acquire: jest.fn(), release: jest.fn() },
    positionProvider: createFakePositionProvider(clock),
    camera: createFakeCamera({ takePicture }),
    labelPrinter: createFakePrinter(),
    fileExchange: createFakeFileExchange(),
    openSystemSettings: jest.fn(),
    readAsset: async () => new Uint8Array(await readFile(FONT_PATH)),
    DateTimePicker: TextDateTimePicker,
  } satisfies Services;
  return { ...services, network };
}

/** Delivers no live updates, so that a test decides when another device's change arrives. */
class UnconnectedSocket implements LiveSocket {
  addEventListener() {}
  send() {}
  close() {}
}
