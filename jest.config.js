const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native(?!/babel-preset)",
  "expo",
  "@expo",
  "standard-navigation",
  "@gluestack-ui",
  "uniwind",
  "@exodus/bytes",
  "any-ascii",
];

const sharedOptions = {
  roots: ["apps", "packages", "dev", "e2e", "benchmarks"],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
};

/** Starts one Rust server for the run, however many of the selected projects include this. */
const serverLifecycle = {
  globalSetup: "<rootDir>/e2e/support/server/global-setup.ts",
  globalTeardown: "<rootDir>/e2e/support/server/global-teardown.ts",
};

module.exports = {
  testTimeout: 240_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    { ...sharedOptions, displayName: "unit", testMatch: ["**/__tests__/*.test.ts"] },
    {
      ...sharedOptions,
      ...serverLifecycle,
      displayName: "sync",
      testMatch: ["<rootDir>/e2e/sync/**/*.test.ts"],
    },
    {
      ...sharedOptions,
      ...serverLifecycle,
      displayName: "real-data",
      testMatch: ["<rootDir>/e2e/real-data/*.test.ts"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};

/** Renders the whole app as `platform` would, against the real server. */
function createScreenProject(platform) {
  return {
    ...sharedOptions,
    ...serverLifecycle,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    testEnvironment: "<rootDir>/e2e/support/app/environment.js",
    setupFilesAfterEnv: ["<rootDir>/e2e/support/app/setup.ts"],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}
