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

module.exports = {
  testTimeout: 120_000,
  projects: [{ ...nodeProject, displayName: "unit", testMatch: ["**/__tests__/*.test.ts"] }],
};
