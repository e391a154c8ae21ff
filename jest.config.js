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

/** Starts one Rust server for the run, however many of the selected projects include this. */
const serverLifecycle = {
  globalSetup: "<rootDir>/e2e/support/server/global-setup.ts",
  globalTeardown: "<rootDir>/e2e/support/server/global-teardown.ts",
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: "unit", testMatch: ["**/__tests__/*.test.ts"] },
    {
      ...nodeProject,
      ...serverLifecycle,
      displayName: "sync",
      testMatch: ["<rootDir>/e2e/sync/**/*.test.ts"],
    },
    {
      ...nodeProject,
      ...serverLifecycle,
      displayName: "real-data",
      testMatch: ["<rootDir>/e2e/real-data/*.test.ts"],
    },
  ],
};
