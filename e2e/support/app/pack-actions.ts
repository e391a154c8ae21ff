import { screen } from "@testing-library/react-native";

import { enterText, pressButton, pressControl } from "./user-actions";

/** From any screen that shows the tabs, to the pack editor. */
export async function openStandardPack() {
  await pressControl("tab", "Admin");
  await pressButton("Packs");
  await pressButton("UK standard");
}

/** Closes the editor's screen titled `heading`. */
export async function finishEditing(heading: string) {
  await screen.findByRole("heading", { name: heading });
  await pressButton("Done");
}

/** Adds a text field to Strata in every profile. Starts and ends at the pack editor. */
export async function addStrataField(label: string) {
  await pressButton("Cable percussion");
  await pressButton("Add field");
  await enterText("Field label", label);
  await pressButton("Create field");
  await finishEditing(label);
  await finishEditing("Cable percussion");
}

/** From the pack editor, back to the Admin tab. */
export async function publishVersion(version: number) {
  await pressButton(`Publish v${version}`);
  await pressButton("Publish");
  await finishEditing(`Version ${version} is published`);
  await screen.findByRole("heading", { name: "Packs" });
  await pressButton("Back");
}
