import { fireEventAsync, screen } from "@testing-library/react-native";

type Name = string | RegExp;
type ControlRole = "button" | "tab" | "radio" | "checkbox" | "switch";

/** Waits for an enabled control whose label, or one of whose texts, is `name`, and presses it. */
export async function pressControl(role: ControlRole, name: Name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export function pressButton(name: Name) {
  return pressControl("button", name);
}

export async function chooseMenuItem(name: Name) {
  await pressButton("More actions");
  await pressButton(name);
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** From Projects. */
export async function openProject(name = "Mill Lane Flood Wall") {
  await pressButton(name);
  await screen.findByRole("button", { name: "Add location" });
}
