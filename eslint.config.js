const { readdirSync } = require("node:fs");
const path = require("node:path");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const APP_SOURCE = "./apps/mobile/src";
const FEATURES = `${APP_SOURCE}/features`;
const TEST_FILES = ["**/__tests__/**", "e2e/**"];

/** Code in `target` may not import from `from`. */
const IMPORT_ZONES = [
  { target: ["./apps", "./packages"], from: ["./dev", "./e2e", "./benchmarks"] },
  { target: "./packages", from: "./apps" },
  restrictPackage("api-client", []),
  restrictPackage("ui", []),
  restrictPackage("domain", ["api-client"]),
  restrictPackage("formats", ["api-client", "domain"]),
  restrictPackage("client-core", ["api-client", "domain"]),
  ...readdirSync(path.join(__dirname, FEATURES)).map((feature) => ({
    target: `${FEATURES}/${feature}`,
    from: FEATURES,
    except: [`./${feature}`],
  })),
  { target: ["./apps/mobile/app", `${APP_SOURCE}/app-root.tsx`], from: `${APP_SOURCE}/adapters` },
  restrictAppLayer("navigation", ["features", "components", "presentation", "queries", "services"]),
  restrictAppLayer("features", ["components", "presentation", "queries", "services"]),
  restrictAppLayer("components", ["presentation", "queries", "services"]),
  restrictAppLayer("queries", ["presentation", "services"]),
  restrictAppLayer("adapters", ["services"]),
  restrictAppLayer("presentation", []),
  restrictAppLayer("services", []),
];

module.exports = defineConfig([
  globalIgnores([
    "**/generated/",
    "**/dist/",
    "**/.expo/",
    ".cache/",
    "server/",
    "**/expo-env.d.ts",
  ]),
  expoConfig,
  prettierConfig,
  { files: ["*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    settings: {
      // The zones match real paths, and a workspace is a symbolic link in node_modules.
      "import/resolver": { node: { preserveSymlinks: false }, typescript: true },
      "import/ignore": ["node_modules"],
    },
    rules: {
      // TypeScript checks these, and much faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", ["external", "internal"], "parent", ["sibling", "index"]],
          "newlines-between": "ignore",
          alphabetize: { order: "asc" },
        },
      ],
      "max-lines": ["error", 300],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "date-fns",
              message: "Import date-fns/<function>; the index bundles every function.",
            },
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message: "Import lucide-react-native/icons/<name>; the index bundles every icon.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["packages/{api-client,client-core,domain,formats}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^(react|expo|node:)", message: "This package runs in both Hermes and Node." },
          ],
        },
      ],
    },
  },
]);

function restrictPackage(name, allowedPackages) {
  return {
    target: `./packages/${name}`,
    from: "./packages",
    except: [name, ...allowedPackages].map((directory) => `./${directory}`),
  };
}

function restrictAppLayer(name, allowedLayers) {
  return {
    target: `${APP_SOURCE}/${name}`,
    from: APP_SOURCE,
    except: [name, ...allowedLayers].map((directory) => `./${directory}`),
  };
}
