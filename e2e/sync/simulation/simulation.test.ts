import type { LocalStore } from "@rockhead/client-core/storage";

import { disposeDevices } from "../../support/device";
import { createCrew, type Crew, expectConvergence } from "../sync-scenario";
import { runSimulation } from "./run-simulation";

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const MAX_SEEDS_TO_FIND_FAULT = 20;

let crew: Crew;

beforeAll(async () => {
  crew = await createCrew();
});

afterEach(disposeDevices);

test.each(SEEDS)("three devices keep every saved value and converge (seed %d)", async (seed) => {
  const result = await runSimulation(crew, seed);

  expect(result.violations).toEqual({ lostValues: [], silentlyReplacedValues: [] });
  await expectConvergence(result, result.devices);
});

test("the simulation finds lost values when a response acknowledges rows instead of mutations", async () => {
  const lostValues: unknown[] = [];

  for (let seed = 1; seed <= MAX_SEEDS_TO_FIND_FAULT && lostValues.length === 0; seed++) {
    const { violations } = await runSimulation(crew, seed, breakAcknowledgementRule);
    lostValues.push(...violations.lostValues);
  }

  expect(lostValues).not.toEqual([]);
});

/** Makes a response also acknowledge the mutations that its rows gained during the request. */
function breakAcknowledgementRule({ outbox }: LocalStore) {
  if (jest.isMockFunction(outbox.acknowledgeBatch)) return;
  const { acknowledgeBatch } = outbox;
  const getRowId = ({ payload }: { payload: string }): string => JSON.parse(payload).after.id;

  jest.spyOn(outbox, "acknowledgeBatch").mockImplementation(async (run, batch, response) => {
    const sentRowIds = batch.mutations.map(getRowId);
    const queued = await outbox.readBatch(batch.projectId, 0);
    const mutations = queued.mutations.filter((mutation) =>
      sentRowIds.includes(getRowId(mutation)),
    );
    await acknowledgeBatch(run, { ...batch, mutations }, response);
  });
}
