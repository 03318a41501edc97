const ESM_PACKAGES = "(jest-)?react-native|@react-native|expo|@expo|standard-navigation|twrnc";

/** Every test runs twice: through the iOS code paths, and through Android's. */
function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // The platform presets bring watch plugins, which are not valid inside a project.
  delete preset.watchPlugins;
  return {
    ...preset,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
    moduleNameMapper: {
      "\\.pmtiles$": "<rootDir>/test/support/asset.ts",
      "^@/(.*)$": "<rootDir>/src/$1",
      ...preset.moduleNameMapper,
    },
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  };
}

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/support/startServer.js",
  globalTeardown: "<rootDir>/test/support/stopServer.js",
  testTimeout: 120_000,
  maxWorkers: 2,
};
