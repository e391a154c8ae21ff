import type { LocalStore } from "@rockhead/client-core/storage";

import { syncInOrder, TestDevice } from "../../support/device";
import { assignNewProject, type Crew, fetchHistory, type Scenario } from "../sync-scenario";
import { DEVICE_ACTIONS } from "./device-actions";
import { SimulationState } from "./simulation-state";
import { createLocation, createRecord, USER_ACTIONS } from "./user-actions";

const STEP_COUNT = 100;
const ACTIONS = [...USER_ACTIONS, ...DEVICE_ACTIONS];

interface Violations {
  /** Saved, but absent from the server's history. */
  readonly lostValues: unknown[];
  /** Neither current, nor replaced by a user who saw them, nor kept as a conflict's loser. */
  readonly silentlyReplacedValues: unknown[];
}

interface SimulationResult extends Pick<Scenario, "organization" | "project"> {
  readonly devices: TestDevice[];
  readonly violations: Violations;
}

/** Runs random actions on three devices, then syncs them all. */
export async function runSimulation(
  crew: Crew,
  seed: number,
  beforeStep?: (store: LocalStore) => void,
): Promise<SimulationResult> {
  const { organization, driller, engineer } = crew;
  const project = await assignNewProject(crew);
  const state = new SimulationState(project.id, seed);
  const devices: TestDevice[] = [];

  for (const account of [driller, engineer, engineer]) {
    const device = new TestDevice(organization.server.url);
    await device.signIn(account);
    await device.completeSync();
    await createLocation(state, device);
    await createRecord(state, device);
    await device.completeSync();
    devices.push(device);
  }
  for (let step = 0; step < STEP_COUNT; step++) {
    const device = state.pickItem(devices);
    if (!device) continue;
    beforeStep?.(device.store);
    await state.pickItem(ACTIONS)?.(state, device);
  }
  for (const { network } of devices) network.setOnline(true);
  await syncInOrder(...devices, ...devices);

  return { organization, project, devices, violations: await findViolations(crew, state) };
}

async function findViolations({ organization }: Crew, state: SimulationState): Promise<Violations> {
  const history = await fetchHistory(organization, state.projectId);
  const { locations, records, conflicts } = await organization.pullRows(state.projectId);
  const historyValues = new Set(
    history.flatMap(({ changes }) => changes.map(({ after }) => after)),
  );
  const explainedValues = new Set([
    ...locations.flatMap(({ easting, plannedDepth }) => [easting, plannedDepth]),
    ...records.flatMap(({ values }) => Object.values(values)),
    ...conflicts.flatMap(({ loser }) => Object.values(loser.fields)),
    ...state.replacedValues,
  ]);
  const savedValues = [...state.savedValues];
  return {
    lostValues: savedValues.filter((value) => !historyValues.has(value)),
    silentlyReplacedValues: savedValues.filter((value) => !explainedValues.has(value)),
  };
}
