import type { Location, LogRecord, Project } from "@rockhead/api-client";
import { buildLocation, buildRecord } from "@rockhead/dev/fixtures/synced-rows";
import { screen, waitFor } from "@testing-library/react-native";

import type { TestOrganization } from "../server";
import { startAtProjectHome } from "./project-setup";
import { enterText, pressButton, pressControl } from "./user-actions";

interface LogSetup {
  readonly location?: Partial<Location>;
  readonly records?: readonly Partial<LogRecord>[];
}

/** Leaves an engineer at the activity log of BH1, a cable percussion hole unless `location` differs. */
export async function startAtLocation(setup: LogSetup = {}) {
  const context = await startAtProjectHome({
    buildRows({ id }) {
      const location = buildLocation(id, setup.location);
      const records = (setup.records ?? []).map((record) => buildRecord(location, record));
      return { locations: [location], records };
    },
  });
  await pressButton(setup.location?.locId ?? "BH1");
  return context;
}

/** From the activity log: `openNewRecord("Core runs", "core run")`. */
export async function openNewRecord(tabLabel: string, recordNoun: string) {
  await pressControl("tab", tabLabel);
  await pressButton(new RegExp(`^Add ${recordNoun}`));
  await screen.findByRole("heading", { name: `New ${recordNoun}` });
}

export async function fillFields(textByLabel: Readonly<Record<string, string>>) {
  for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text);
}

/** Presses Save and waits for the form to close. */
export async function saveRecord() {
  await pressButton("Save");
  await waitFor(() => expect(screen.queryAllByLabelText("Save").length).toBe(0));
}

/** Presses Save & next and waits for the next form. */
export async function saveAndOpenNext() {
  const previousButton = await screen.findByLabelText("Save & next");
  await pressButton("Save & next");
  await waitFor(() => expect(screen.getByLabelText("Save & next") === previousButton).toBe(false));
}

/** Starts and ends at the activity log. */
export async function addStratum(textByLabel: Readonly<Record<string, string>>) {
  await openNewRecord("Strata", "stratum");
  await fillFields(textByLabel);
  await saveRecord();
}

/** Starts and ends at the activity log. */
export async function addSample(textByLabel: Readonly<Record<string, string>>, typeLabel = "U100") {
  await openNewRecord("Samples", "sample");
  await fillFields(textByLabel);
  await pressControl("radio", typeLabel);
  await saveRecord();
}

/** Waits until the server's undeleted records match `expectedRecords`, in any order. */
export async function expectServerRecords(
  { organization, project }: { organization: TestOrganization; project: Project },
  expectedRecords: readonly Partial<LogRecord>[],
) {
  await waitFor(
    async () => {
      const { records } = await organization.pullRows(project.id);
      const liveRecords = records.filter((record) => !record.deleted);
      expect(liveRecords).toEqual(
        expect.arrayContaining(expectedRecords.map((record) => expect.objectContaining(record))),
      );
      expect(liveRecords).toHaveLength(expectedRecords.length);
    },
    { interval: 300 },
  );
}
