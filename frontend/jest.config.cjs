// A zone with daylight saving time, for the tests of reminders.
process.env.TZ = "Europe/London";

const TRANSFORMED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "immer",
  "kdbush",
  "react-redux",
  "standard-navigation",
  "stemmer",
  "supercluster",
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    ...preset.transform["\\.[jt]sx?$"][1],
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
  };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/{i18n,src,test}/**/*.test.{js,jsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    transform: {
      "\\.[jt]sx?$": ["babel-jest", babelOptions],
      "\\.db$": require.resolve("jest-expo/src/preset/assetFileTransformer.js"),
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
