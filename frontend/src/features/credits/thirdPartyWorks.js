const createWork = ([title, authors, licence, url]) => ({ title, authors, licence, url });

/** The works of others that ship in the app, by the key of their heading. */
export const THIRD_PARTY_WORKS = {
  artwork: [
    ["Game-icons.net", "Delapouite, Lorc and Cathelineau", "CC BY 3.0", "https://game-icons.net"],
    ["Material Design Icons", "Pictogrammers", "Apache 2.0", "https://pictogrammers.com"],
  ].map(createWork),
  fonts: [
    ["Plus Jakarta Sans", "Tokotype", "OFL 1.1", "https://github.com/tokotype/PlusJakartaSans"],
    ["Noto Serif", "The Noto Project Authors", "OFL 1.1", "https://notofonts.github.io"],
    [
      "Noto Sans Egyptian Hieroglyphs",
      "The Noto Project Authors",
      "OFL 1.1",
      "https://notofonts.github.io",
    ],
  ].map(createWork),
  map: [
    [
      "Natural Earth",
      "Natural Earth contributors",
      "Public domain",
      "https://www.naturalearthdata.com",
    ],
  ].map(createWork),
  libraries: [
    ["React and React Native", "Meta Platforms", "MIT", "https://reactnative.dev"],
    ["Expo", "650 Industries", "MIT", "https://expo.dev"],
    [
      "Reanimated, Gesture Handler, Screens and SVG",
      "Software Mansion and contributors",
      "MIT",
      "https://github.com/software-mansion",
    ],
    [
      "Async Storage and DateTimePicker",
      "React Native Community",
      "MIT",
      "https://github.com/react-native-community",
    ],
    [
      "Safe Area Context",
      "Th3rd Wave",
      "MIT",
      "https://github.com/AppAndFlow/react-native-safe-area-context",
    ],
    ["FlashList", "Shopify", "MIT", "https://github.com/Shopify/flash-list"],
    ["Redux Toolkit and React Redux", "The Redux authors", "MIT", "https://redux.js.org"],
    [
      "react-native-markdown-display",
      "Its contributors",
      "MIT",
      "https://github.com/iamacup/react-native-markdown-display",
    ],
    ["markdown-it", "Its contributors", "MIT", "https://github.com/markdown-it/markdown-it"],
    ["i18next", "i18next", "MIT", "https://www.i18next.com"],
    ["date-fns", "Its contributors", "MIT", "https://date-fns.org"],
    ["Valibot", "Its contributors", "MIT", "https://valibot.dev"],
    ["Supercluster", "Mapbox", "ISC", "https://github.com/mapbox/supercluster"],
    [
      "damerau-levenshtein",
      "Its contributors",
      "BSD 2-Clause",
      "https://github.com/tad-lispy/node-damerau-levenshtein",
    ],
    ["stemmer", "Titus Wormer", "MIT", "https://github.com/words/stemmer"],
    ["SQLite", "The SQLite authors", "Public domain", "https://sqlite.org"],
  ].map(createWork),
};
