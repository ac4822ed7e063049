import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const APP = "./apps/mobile/src";
const TESTS = ["test/**", "**/*.test.*"];
const SHIPPED = ["{apps,packages,services}/**/*.{ts,tsx}"];

const ZONES = [
  { target: ["./apps", "./packages", "./services"], from: ["./dev", "./test", "./bench"] },
  { target: ["./packages", "./services"], from: "./apps" },
  { target: ["./packages", "./apps"], from: "./services" },
  { target: `${APP}/!(shell)/**`, from: `${APP}/shell` },
  { target: `${APP}/!(shell|features)/**`, from: `${APP}/features` },
];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.cache", "{dev,apps/mobile}/{ios,android}", "test-results"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ["{apps,dev}/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "no-nested-ternary": "error",
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TESTS, "*.config.ts"],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-extraneous-dependencies": "error",
      "import-x/no-restricted-paths": ["error", { zones: ZONES }],
      "no-restricted-globals": ["error", { name: "__DEV__", message: "The dev entry hands stand-ins in." }],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Read the clock that was handed in." },
      ],
    },
  },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}"],
    ignores: [...TESTS, "**/design-system/colours.ts"],
    rules: {
      "import-x/no-extraneous-dependencies": ["error", { packageDir: "./apps/mobile" }],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Use a colour role." },
      ],
    },
  },
  { files: ["apps/mobile/src/platform/clock/*"], rules: { "no-restricted-properties": "off" } },
  {
    files: ["apps/mobile/**/*.js", "**/*.cjs"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly", process: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
