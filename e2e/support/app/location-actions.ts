import type { Location } from "@rockhead/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import type { AppDevice } from "./app-device";
import type { startAtProjectHome } from "./project-setup";
import { fillFields } from "./record-actions";
import { chooseMenuItem, pressButton } from "./user-actions";

const AVERAGING_TITLE = "Hold still over the hole";

/** From Project home to the new location's activity log. The ID defaults to the suggested one. */
export async function addLocation(textByLabel: Readonly<Record<string, string>> = {}) {
  await pressButton("Add location");
  await fillFields(textByLabel);
  await saveLocationForm();
}

/** From the activity log. */
export async function openLocationEditor() {
  await chooseMenuItem("Edit location");
}

/** Presses Save location and waits for the editor to close. */
export async function saveLocationForm() {
  await pressButton("Save location");
  await waitFor(() => expect(screen.queryAllByLabelText("Save location").length).toBe(0));
}

/** Waits for the first fix of a started measurement, then skips to its end. */
export async function finishGpsMeasurement({ clock }: AppDevice) {
  await screen.findByText(AVERAGING_TITLE);
  clock.advanceTime(10_000);
  await waitFor(() => expect(screen.queryAllByText(AVERAGING_TITLE).length).toBe(0));
}

/** Waits until the server holds exactly one undeleted location, and it matches `expected`. */
export async function expectServerLocation(
  { organization, project }: Awaited<ReturnType<typeof startAtProjectHome>>,
  expected: Partial<Location>,
) {
  await waitFor(
    async () => {
      const { locations } = await organization.pullRows(project.id);
      expect(locations.filter(({ deleted }) => !deleted)).toMatchObject([expected]);
    },
    { interval: 300 },
  );
}
