export const pigments = {
  lapis: "#27508F",
  malachite: "#1F7566",
  carnelian: "#A5432B",
  ochre: "#8A5D1B",
  faience: "#1B7388",
  black: "#43321C",
};

export const pigmentShades = { lapis: "#0D1C3D", malachite: "#0A2C29" };

// Colours on and over pictures, which do not change with the theme.
const sharedColors = {
  gold: "#D4AF37",
  onGold: "#1A1108",
  onPicture: "#FFF8E8",
  goldOnPicture: "#FBE9AE",
  pictureControl: "rgba(20, 13, 5, 0.6)",
  pictureShade: "#140D05",
  pictureShadeStart: "rgba(20, 13, 5, 0)",
  backdrop: "rgba(10, 6, 2, 0.6)",
  viewer: "#0B0703",
};

export const lightColors = {
  ...sharedColors,
  page: "#EDE6DF",
  pageCircleTop: "#F4F0EB",
  pageCircleBottom: "#E7DFD7",
  reader: "#FBF7F0",
  card: "#FDFBF7",
  border: "#E5DED5",
  outline: "#A8977F",
  text: "#2C2010",
  heading: "#644B2F",
  secondary: "#6B5B4F",
  accent: "#7A5C22",
  primary: "#4C3100",
  onPrimary: "#FFFFFF",
  selected: "#FEEAB3",
  selectedBorder: "#E2C36D",
  success: "#1B6B5D",
  destructive: "#A33C2E",
  onDestructive: "#FFFFFF",
};

export const darkColors = {
  ...sharedColors,
  page: "#1A1108",
  pageCircleTop: "#20160B",
  pageCircleBottom: "#1E140A",
  reader: "#1A1108",
  card: "#2A1E11",
  border: "#40311F",
  outline: "#7D6A4D",
  text: "#F5E8CB",
  heading: "#FFF8E8",
  secondary: "#D9C9A8",
  accent: "#D4AF37",
  primary: "#D4AF37",
  onPrimary: "#1A1108",
  // Gold at 16% over the card colour.
  selected: "#453517",
  selectedBorder: "#D4AF37",
  success: "#6FCDB8",
  destructive: "#F0917F",
  onDestructive: "#1A1108",
};
