const ZEBRA_SERVICE_UUID = "38eb4a80-c570-11e3-9507-0002a5d5c51b";
const ZEBRA_WRITE_UUID = "38eb4a82-c570-11e3-9507-0002a5d5c51b";
const ATT_HEADER_BYTES = 3;
const INDICATION_BYTES = 20;

type Listener = (event: object) => void;

/**
 * Stands in for react-native-ble-manager's default export, with one printer in range. Like the
 * library, it rejects with strings. Tests change its public fields to set up a scenario.
 */
export class FakeBleManager {
  state = "on";
  isInRange = true;
  serviceUuids = [ZEBRA_SERVICE_UUID];
  /** Null makes negotiation fail. */
  mtu: number | null = 103;
  /** The last group of the `~HQES` reply. Null simulates a printer that does not reply. */
  errorFlags: string | null = "00000000";
  /** The connection drops instead of accepting the chunk with this index. */
  failingChunkIndex: number | null = null;
  connectedId: string | null = null;
  pendingConnectionId: string | null = null;
  isScanning = false;
  startCount = 0;
  connectCount = 0;
  writtenChunks: number[][] = [];
  private isNotifying = false;
  private subscriptions = new Set<{ eventName: string; listener: Listener }>();

  getWrittenText(): string {
    return new TextDecoder().decode(Uint8Array.from(this.writtenChunks.flat()));
  }

  emitEvent(eventName: "state" | "discover" | "disconnect" | "value", event: object): void {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(event);
    }
  }

  dropConnection(): void {
    const peripheral = this.connectedId;
    this.connectedId = null;
    this.isNotifying = false;
    if (peripheral) this.emitEvent("disconnect", { peripheral });
  }

  async isStarted(): Promise<boolean> {
    return this.startCount > 0;
  }

  async start(): Promise<void> {
    this.startCount += 1;
  }

  async checkState(): Promise<string> {
    this.emitEvent("state", { state: this.state });
    return this.state;
  }

  async scan(): Promise<void> {
    this.isScanning = true;
  }

  async stopScan(): Promise<void> {
    this.isScanning = false;
  }

  async connect(peripheralId: string): Promise<void> {
    this.connectCount += 1;
    if (!this.isInRange) {
      this.pendingConnectionId = peripheralId;
      return new Promise(() => undefined);
    }
    this.connectedId = peripheralId;
  }

  async disconnect(): Promise<void> {
    this.pendingConnectionId = null;
    this.dropConnection();
  }

  async retrieveServices(): Promise<object> {
    return { services: this.serviceUuids.map((uuid) => ({ uuid })) };
  }

  async requestMTU(): Promise<number> {
    return this.mtu ?? Promise.reject("Request MTU failed");
  }

  async getMaximumWriteValueLengthForWithoutResponse(): Promise<number> {
    return (await this.requestMTU()) - ATT_HEADER_BYTES;
  }

  async startNotification(): Promise<void> {
    this.isNotifying = true;
  }

  async write(
    peripheralId: string,
    service: string,
    characteristic: string,
    chunk: number[],
  ): Promise<void> {
    if (this.writtenChunks.length === this.failingChunkIndex) {
      this.failingChunkIndex = null;
      this.dropConnection();
    }
    if (peripheralId !== this.connectedId) return Promise.reject("Peripheral not connected");
    if (service !== ZEBRA_SERVICE_UUID || characteristic !== ZEBRA_WRITE_UUID) {
      return Promise.reject(`Characteristic ${characteristic} not found.`);
    }
    this.writtenChunks.push(chunk);
    if (String.fromCharCode(...chunk) === "~HQES") this.sendStatusReply();
  }

  onDidUpdateState(listener: Listener): { remove(): void } {
    return this.addListener("state", listener);
  }

  onDiscoverPeripheral(listener: Listener): { remove(): void } {
    return this.addListener("discover", listener);
  }

  onDisconnectPeripheral(listener: Listener): { remove(): void } {
    return this.addListener("disconnect", listener);
  }

  onDidUpdateValueForCharacteristic(listener: Listener): { remove(): void } {
    return this.addListener("value", listener);
  }

  private addListener(eventName: string, listener: Listener): { remove(): void } {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  private sendStatusReply(): void {
    if (!this.isNotifying || this.errorFlags === null) return;
    const errorIndicator = this.errorFlags === "00000000" ? 0 : 1;
    const reply = new TextEncoder().encode(
      `\u0002\r\n  PRINTER STATUS\r\n   ERRORS:   ${errorIndicator} 00000000 ${this.errorFlags}\r\n` +
        "   WARNINGS: 1 00000000 00000001\r\n\u0003",
    );
    for (let offset = 0; offset < reply.length; offset += INDICATION_BYTES) {
      const value = Array.from(reply.subarray(offset, offset + INDICATION_BYTES));
      this.emitEvent("value", { peripheral: this.connectedId, value });
    }
  }
}
