import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const MAY_IMPORT = {
  shared: [],
  api: ["shared"],
  osm: ["shared"],
  map: ["shared"],
  app: ["shared", "map"],
};

const NATIVE_MODULES = [
  "@react-native-async-storage/async-storage",
  "@react-native-community/netinfo",
  "expo-asset",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-linking",
  "expo-location",
  "expo-secure-store",
  "expo-sharing",
  "expo-task-manager",
];

const otherPackages = (name) => ({
  group: Object.keys(MAY_IMPORT)
    .filter((other) => !MAY_IMPORT[name].includes(other))
    .flatMap((other) => [`@ski/${other}`, `**/${other}/src/**`]),
  message: "Imports run one way: app -> map -> shared, and api, osm -> shared.",
});

const restrictImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

const missingInHermes = "Phones cannot be relied on to have this, although Bun and browsers do.";

const UNSAFE_METHODS = [
  "toSorted",
  "toSpliced",
  "withResolvers",
  "fromAsync",
  "throwIfAborted",
  "toBase64",
  "fromBase64",
  "intersection",
  "difference",
  "isSubsetOf",
];

/** Such as `map.values().filter(...)`, but not `Object.values(x).filter(...)`. */
const ITERATOR_HELPER =
  "MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]" +
  " > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]";

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "packages/app/{android,ios}", "test-results", ".data"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  { files: ["**/*.{js,cjs}"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  { files: ["packages/{app,map}/test/**"], languageOptions: { globals: globals.jest } },
  Object.keys(MAY_IMPORT).map((name) => ({
    files: [`packages/${name}/{src,app}/**`],
    rules: restrictImports(otherPackages(name)),
  })),
  {
    files: ["packages/app/{src,app}/**"],
    ignores: ["packages/app/src/device/**"],
    rules: restrictImports(otherPackages("app"), {
      group: NATIVE_MODULES,
      message: "Reach native modules through an adapter in src/device.",
    }),
  },
  {
    files: ["packages/{app,map}/{src,app}/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ["packages/{app,shared}/{src,app}/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter", "DisplayNames"].map(
          (property) => ({ object: "Intl", property, message: missingInHermes }),
        ),
        ...UNSAFE_METHODS.map((property) => ({ property, message: missingInHermes })),
        { object: "Object", property: "groupBy", message: missingInHermes },
        { object: "Map", property: "groupBy", message: missingInHermes },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: ITERATOR_HELPER, message: missingInHermes },
        {
          selector: `JSXOpeningElement[name.name=/^(ActivityIndicator|Slider)$/] > JSXAttribute[name.name="aria-label"]`,
          message: "Phones ignore aria-label on this component. Use accessibilityLabel.",
        },
      ],
      "no-restricted-globals": [
        "error",
        ...["crypto", "Buffer"].map((name) => ({ name, message: missingInHermes })),
      ],
    },
  },
);
