import type { Services } from "@rockhead/mobile/src/services/services";

import { createFakeClock, type FakeClock } from "../fakes/fake-clock";
import {
  createFakePositionProvider,
  type FakePositionProvider,
} from "../fakes/fake-position-provider";
import type { FakePrinter } from "../fakes/fake-printer";

interface AutomationFakes {
  readonly clock: FakeClock;
  readonly labelPrinter: FakePrinter;
  readonly positionProvider: FakePositionProvider;
}

declare global {
  /** Set by a browser test, before the app loads, to the address of the test's own server. */
  var automationApiUrl: string | undefined;
  /** The hardware that a browser test controls through `page.evaluate`. */
  var automationFakes: AutomationFakes;
}

export function createAutomationServices(
  apiUrl: string,
  labelPrinter: FakePrinter,
): Partial<Services> {
  const clock = createFakeClock();
  globalThis.automationFakes = {
    clock,
    labelPrinter,
    positionProvider: createFakePositionProvider(clock),
  };
  return { apiUrl, ...globalThis.automationFakes };
}
