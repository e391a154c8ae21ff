import { act } from "@testing-library/react-native";

import type { AppDevice } from "./app-device";

export async function setOnline({ network }: AppDevice, isOnline: boolean) {
  await act(async () => network.setOnline(isOnline));
}
