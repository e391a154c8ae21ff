import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

declare const nodeNetworking: object;

Object.assign(globalThis, nodeNetworking);
// With a cold cache, a screen's modules are compiled while a test waits for it.
configure({ asyncUtilTimeout: 150_000 });
jest.setTimeout(600_000);

// The app syncs and prints in the background, so state changes outside `act` are expected.
beforeAll(() => Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// The rest stand in for steps of the build: embedding the config, compiling CSS, listing routes.
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    expoConfig: jest.requireActual("@rockhead/mobile/app.config").default,
  },
}));
jest.mock("uniwind", () => ({ ...jest.requireActual("uniwind"), useCSSVariable: () => "black" }));
jest.mock("@rockhead/mobile/src/route-context", () => ({
  routeContext: jest.requireActual("expo-router/testing-library").getMockContext("apps/mobile/app"),
}));
