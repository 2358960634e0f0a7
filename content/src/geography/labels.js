// Points are [longitude, latitude].

export const CATARACTS = [
  { name: "First Cataract", point: [32.87, 24.055] },
  { name: "Second Cataract", point: [31.218, 21.838] },
  { name: "Third Cataract", point: [30.347, 19.78] },
  { name: "Fourth Cataract", point: [32.042, 18.775] },
  { name: "Fifth Cataract", point: [33.787, 18.332] },
  { name: "Sixth Cataract", point: [32.671, 16.288] },
];

export const REGIONS = [
  { name: "Mediterranean Sea", kind: "sea", point: [30.5, 32.3] },
  { name: "Red Sea", kind: "sea", point: [35.6, 25.3] },
  { name: "Lower Egypt", kind: "land", point: [31.1, 30.75] },
  { name: "Upper Egypt", kind: "land", point: [31.6, 25.55] },
  { name: "Faiyum", kind: "land", point: [30.15, 29.2] },
  { name: "Western Desert", kind: "land", point: [28.9, 26.6] },
  { name: "Eastern Desert", kind: "land", point: [32.2, 27.7] },
  { name: "Sinai", kind: "land", point: [33.8, 29.6] },
  { name: "Lower Nubia", kind: "land", point: [33.3, 22.2] },
  { name: "Upper Nubia", kind: "land", point: [31.9, 20.1] },
  { name: "Libya", kind: "land", point: [24.2, 30.6] },
  { name: "Canaan", kind: "land", point: [36.15, 32.2] },
  { name: "Syria", kind: "land", point: [37.8, 35.3] },
  { name: "Cyprus", kind: "land", point: [33.1, 34.3] },
  { name: "Anatolia", kind: "land", point: [33, 37.9] },
  { name: "Arabia", kind: "land", point: [39.3, 26.5] },
];

/** The well-known places that are labelled for orientation, the most important first. */
// prettier-ignore
export const LANDMARK_IDS = [
  "memphis", "thebes", "alexandria", "aswan", "abydos", "amarna", "giza", "abu-simbel", "tanis",
  "sais", "bubastis", "pelusium", "herakleopolis", "oxyrhynchus", "asyut", "akhmim", "dendera",
  "edfu", "buhen", "soleb", "kerma", "napata", "meroe", "siwa-oasis", "bahariya-oasis",
  "dakhla-oasis", "kharga-oasis", "berenike", "gaza", "megiddo", "byblos", "ugarit",
];
