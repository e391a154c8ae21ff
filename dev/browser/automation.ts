import type { Services } from "@rockhead/mobile/src/services/services";

import type { FakeCamera } from "../fakes/fake-camera";
import { createFakeClock, type FakeClock } from "../fakes/fake-clock";
import {
  createFakePositionProvider,
  type FakePositionProvider,
} from "../fakes/fake-position-provider";
import type { FakePrinter } from "../fakes/fake-printer";

/** The hardware that is fake in every browser, with or without a test. */
export interface BrowserFakes {
  readonly camera: FakeCamera;
  readonly labelPrinter: FakePrinter;
}

interface AutomationFakes extends BrowserFakes {
  readonly clock: FakeClock;
  readonly positionProvider: FakePositionProvider;
}

declare global {
  /** Set by a browser test, before the app loads, to the address of the test's own server. */
  var automationApiUrl: string | undefined;
  /** The hardware that a browser test controls through `page.evaluate`. */
  var automationFakes: AutomationFakes;
}

export function createAutomationServices(apiUrl: string, fakes: BrowserFakes): Partial<Services> {
  const clock = createFakeClock();
  globalThis.automationFakes = {
    ...fakes,
    clock,
    positionProvider: createFakePositionProvider(clock),
  };
  return { apiUrl, ...globalThis.automationFakes };
}
