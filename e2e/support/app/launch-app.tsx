import type { Account } from "@rockhead/dev/node/api/accounts";
import { AppRoot } from "@rockhead/mobile/src/app-root";
import type { Services } from "@rockhead/mobile/src/services/services";
import { cleanupAsync, renderAsync, screen } from "@testing-library/react-native";

import { type AppDevice, createAppDevice } from "./app-device";
import { enterText, pressButton } from "./user-actions";

/** Starts the app on `device`, first killing any running app: the router is a singleton. */
export async function launchApp(device: Services) {
  await cleanupAsync();
  await renderAsync(<AppRoot services={device} />);
}

async function signIn({ email, password }: Pick<Account, "email" | "password">) {
  await enterText("E-mail", email);
  await enterText("Password", password);
  await pressButton("Sign in");
  await screen.findByRole("heading", { name: "Projects" });
}

export async function signInOnNewDevice(account: Account): Promise<AppDevice> {
  const device = await createAppDevice();
  await launchApp(device);
  await signIn(account);
  return device;
}
