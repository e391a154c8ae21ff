import type { LogRecord, Role } from "@rockhead/api-client";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { screen } from "@testing-library/react-native";

import { startAtProjectHome } from "./project-setup";
import { saveRecord } from "./record-actions";
import { enterText, pressButton } from "./user-actions";

/** Leaves `role` at Project home, with BH1, one stratum, and a driller for the other device. */
export async function startWithSharedHole(
  role: Role = "engineer",
  stratumFields: Partial<LogRecord> = {},
) {
  const context = await startAtProjectHome({
    role,
    buildRows({ id }) {
      const location = buildLocation(id);
      return { locations: [location], records: [buildRecord(location, stratumFields)] };
    },
  });
  const { organization, project } = context;
  const driller = await organization.addMember("driller", { projectIds: [project.id] });
  const { locations, records } = await organization.pullRows(project.id);
  return { ...context, driller, location: locations[0]!, stratum: records[0]! };
}

/** From Project home. */
export async function openStratum() {
  await pressButton("BH1");
  await pressButton("0.00 – 1.20 m");
}

/** Starts and ends at Project home. */
export async function saveStratumDescription(description: string) {
  await openStratum();
  await enterText("Description", description);
  await saveRecord();
  await pressButton("Back");
  await screen.findByRole("button", { name: "Add location" });
}
