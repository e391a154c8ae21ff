import {
  dropResponse,
  type Interceptor,
  runDuringRequest,
  type TestDevice,
} from "../../support/device";
import type { SimulationState } from "./simulation-state";
import { type Action, USER_ACTIONS } from "./user-actions";

/** More than a sync of the simulation's size makes, so some restarts follow a finished sync. */
const MAX_SQL_CALLS_BEFORE_KILL = 45;

const runSync: Action = (_, device) => device.session.sync.runSync();

const changeConnectivity: Action = async (state, { network }) =>
  network.setOnline(state.drawInteger(3) > 0);

const loseResponse: Action = (state, device) => runInterceptedSync(state, device, dropResponse);

const actDuringSync: Action = (state, device) =>
  runInterceptedSync(
    state,
    device,
    runDuringRequest(async () => state.pickItem(USER_ACTIONS)?.(state, device)),
  );

const killAppDuringSync: Action = async (state, device) => {
  device.disk.failCalls(state.drawInteger(MAX_SQL_CALLS_BEFORE_KILL), Infinity);
  await device.session.sync.runSync();
  await device.restartApp();
};

export const DEVICE_ACTIONS = [
  runSync,
  changeConnectivity,
  loseResponse,
  actDuringSync,
  actDuringSync,
  actDuringSync,
  killAppDuringSync,
];

async function runInterceptedSync(
  state: SimulationState,
  device: TestDevice,
  interceptor: Interceptor,
): Promise<void> {
  device.network.interceptOnce(
    state.drawInteger(3) === 0 ? "/sync/pull" : "/sync/push",
    interceptor,
  );
  await device.session.sync.runSync();
  device.network.clearInterceptors();
}
