import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "./user-actions";

/** From any screen that shows the tabs. Ends on Sync, once its status is `expectedStatus`. */
export async function syncNow(expectedStatus = "Everything is synced") {
  await pressControl("tab", /^Sync/);
  await pressButton("Sync now");
  await screen.findByRole("button", { name: "Sync now", busy: false });
  await screen.findByRole("heading", { name: expectedStatus });
}
