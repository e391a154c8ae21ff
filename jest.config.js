const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gluestack-ui",
  "uniwind",
  "lucide-react-native",
  "@exodus/bytes",
];

const nodeProject = {
  testEnvironment: "node",
  transform: { "\\.m?[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
  roots: ["apps", "packages", "dev", "e2e"],
};

/** Starts one server on a new database for the whole run. */
const realServer = {
  globalSetup: "<rootDir>/e2e/support/server/global-setup.ts",
  globalTeardown: "<rootDir>/e2e/support/server/global-teardown.ts",
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: "unit", testMatch: ["**/__tests__/*.test.ts"] },
    {
      ...nodeProject,
      ...realServer,
      displayName: "sync",
      testMatch: ["<rootDir>/e2e/sync/**/*.test.ts"],
    },
  ],
};
