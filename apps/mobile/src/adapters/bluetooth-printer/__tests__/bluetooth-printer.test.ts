import { getPrinterErrorCode, type LabelPrinter } from "@rockhead/client-core/printing";
import { FakeBleManager } from "@rockhead/dev/fakes/fake-ble-manager";

import { createBluetoothPrinter } from "..";

jest.mock("expo-location", () => ({ hasServicesEnabledAsync: async () => false }));
jest.mock("react-native", () => ({
  NativeModules: { BleManager: {} },
  PermissionsAndroid: { request: async () => "granted", requestMultiple: jest.fn() },
  Platform: {},
}));
jest.mock("react-native-ble-manager", () => ({
  ...jest.requireActual("react-native-ble-manager"),
  __esModule: true,
}));

const ANDROID_11 = { OS: "android", Version: 30 };
const ANDROID_14 = { OS: "android", Version: 34 };
const IOS = { OS: "ios", Version: "18.0" };
const ZPL = `^XA^FD${"Siân – ".repeat(60)}^FS^XZ`;

const { PermissionsAndroid, Platform } = jest.requireMock("react-native");
let ble: FakeBleManager;
let printer: LabelPrinter;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(Platform, ANDROID_14);
  PermissionsAndroid.requestMultiple.mockReset().mockResolvedValue({ scan: "granted" });
  ble = new FakeBleManager();
  jest.requireMock("react-native-ble-manager").default = ble;
  printer = createBluetoothPrinter();
  printer.restorePairing("zebra");
});

afterEach(() => jest.useRealTimers());

/** Runs every timeout, and returns "succeeded" or the error's code. */
async function getOutcome(operation: Promise<unknown>) {
  const outcome = operation.then(() => "succeeded", getPrinterErrorCode);
  await jest.runAllTimersAsync();
  return outcome;
}

describe("access", () => {
  test("restoring a pairing neither prompts nor starts Bluetooth", () => {
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    expect(ble.startCount).toBe(0);
  });

  test("one refused Android permission is a denial", async () => {
    PermissionsAndroid.requestMultiple.mockResolvedValue({ scan: "granted", connect: "denied" });

    expect(await getOutcome(printer.scan(jest.fn()))).toBe("permissionDenied");
  });

  test("Android 11 needs location services to scan but not to print", async () => {
    Object.assign(Platform, ANDROID_11);

    expect(await getOutcome(printer.scan(jest.fn()))).toBe("locationRequired");
    expect(await getOutcome(printer.print(ZPL))).toBe("succeeded");
  });

  test.each([
    ["off", "bluetoothOff"],
    ["unauthorized", "permissionDenied"],
    ["unsupported", "bluetoothUnavailable"],
  ])("the state %s is reported as %s", async (state, expectedCode) => {
    ble.state = state;

    expect(await getOutcome(printer.print(ZPL))).toBe(expectedCode);
  });

  test("an Android device without an adapter is reported as having no Bluetooth", async () => {
    jest.spyOn(ble, "start").mockRejectedValue("No bluetooth support");

    expect(await getOutcome(printer.scan(jest.fn()))).toBe("bluetoothUnavailable");
  });

  test("pairing waits for the answer to the iOS prompt", async () => {
    Object.assign(Platform, IOS);
    ble.state = "unknown";
    setTimeout(() => ble.emitEvent("state", { state: "on" }), 20_000);

    expect(await getOutcome(printer.pair("zebra"))).toBe("succeeded");
  });

  test("overlapping calls start the manager once", async () => {
    await getOutcome(Promise.all([printer.scan(jest.fn()), printer.print(ZPL)]));

    expect(ble.startCount).toBe(1);
  });
});

describe("scan", () => {
  test("lists each named device once, with likely printers first", async () => {
    const onUpdate = jest.fn();
    const peripherals = [
      { id: "speaker", name: "Speaker", advertising: {} },
      { id: "beacon", advertising: {} },
      { id: "zebra", advertising: { localName: "XXZKJ1", serviceUUIDs: ["FE79"] } },
      { id: "zebra", name: "XXZKJ1", advertising: {} },
    ];
    setTimeout(() => peripherals.forEach((peripheral) => ble.emitEvent("discover", peripheral)), 1);

    await getOutcome(printer.scan(onUpdate));

    expect(onUpdate).toHaveBeenLastCalledWith([
      { id: "zebra", name: "XXZKJ1", isLikelyPrinter: true },
      { id: "speaker", name: "Speaker", isLikelyPrinter: false },
    ]);
  });

  test("stops when aborted", async () => {
    const controller = new AbortController();
    const scan = printer.scan(jest.fn(), controller.signal);
    await jest.advanceTimersByTimeAsync(1);
    expect(ble.isScanning).toBe(true);

    controller.abort();
    await scan;

    expect(ble.isScanning).toBe(false);
  });
});

describe("pair", () => {
  test("reports connecting, connected and a lost connection", async () => {
    const states: string[] = [];
    printer.subscribeToConnection((state) => states.push(state));

    await printer.pair("zebra");
    ble.dropConnection();

    expect(states).toEqual(["connecting", "connected", "disconnected"]);
  });

  test("disconnects from a device without Zebra's service and sends it nothing", async () => {
    ble.serviceUuids = ["180f"];

    expect(await getOutcome(printer.pair("speaker"))).toBe("unsupportedPrinter");
    expect(ble).toMatchObject({ connectedId: null, writtenChunks: [] });
  });

  test("cancels a connection attempt that times out", async () => {
    ble.isInRange = false;

    expect(await getOutcome(printer.pair("zebra"))).toBe("outOfRange");
    expect(ble.pendingConnectionId).toBeNull();
  });

  test("keeps the previous printer after a failure", async () => {
    ble.isInRange = false;
    await getOutcome(printer.pair("second-zebra"));
    ble.isInRange = true;

    await printer.print(ZPL);

    expect(ble.connectedId).toBe("zebra");
  });

  test("is undone by forget", async () => {
    await printer.pair("zebra");

    await printer.forget();

    expect(await getOutcome(printer.print(ZPL))).toBe("notPaired");
    expect(ble.connectedId).toBeNull();
  });
});

describe("print", () => {
  test("selects ZPL, queries the status, then sends the label as UTF-8", async () => {
    await printer.print(ZPL);

    expect(ble.getWrittenText()).toBe(`! U1 setvar "device.languages" "zpl"\r\n~JX~HQES${ZPL}`);
  });

  test.each([
    [ANDROID_14, 103, 100],
    [ANDROID_14, 517, 512],
    [ANDROID_14, null, 20],
    [IOS, 185, 182],
  ])("on %j with an MTU of %s writes chunks of %d bytes", async (platform, mtu, expectedBytes) => {
    Object.assign(Platform, platform);
    ble.mtu = mtu;

    await printer.print(ZPL);

    expect(Math.max(...ble.writtenChunks.map((chunk) => chunk.length))).toBe(expectedBytes);
  });

  test.each([
    ["00000001", "paperOut"],
    ["00000004", "headOpen"],
    ["00010005", "headOpen"],
  ])("reports the flags %s as %s and sends no label", async (errorFlags, expectedCode) => {
    ble.errorFlags = errorFlags;

    expect(await getOutcome(printer.print(ZPL))).toBe(expectedCode);
    expect(ble.getWrittenText()).not.toContain("^XA");
  });

  test("proceeds when the status query gets no reply", async () => {
    ble.errorFlags = null;

    await getOutcome(printer.print(ZPL));

    expect(ble.getWrittenText()).toContain(ZPL);
  });

  test("sends concurrent labels in turn over one connection", async () => {
    await Promise.all([printer.print(ZPL), printer.print(ZPL)]);

    expect(ble.getWrittenText()).toContain(`${ZPL}~HQES${ZPL}`);
    expect(ble.connectCount).toBe(1);
  });

  test("reconnects after an interrupted transfer and cancels the partial label", async () => {
    ble.failingChunkIndex = 5;
    expect(await getOutcome(printer.print(ZPL))).toBe("outOfRange");

    await printer.print(ZPL);

    expect(ble.getWrittenText()).toContain(`~JX~HQES${ZPL}`);
  });
});
