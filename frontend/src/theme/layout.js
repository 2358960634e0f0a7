export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28, xxl: 40 };

export const radii = { small: 6, thumbnail: 14, card: 22, picture: 30, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  thumbnail: 64,
  tabBar: 68,
  maxContentWidth: 720,
  maxDialogWidth: 420,
};

export const shadows = {
  card: "0 2px 8px rgba(0, 0, 0, 0.08)",
  floating: "0 6px 20px rgba(0, 0, 0, 0.18)",
};

/** Fills a phone's width, and centres a column of readable width on a tablet. */
export const contentColumn = {
  width: "100%",
  maxWidth: sizes.maxContentWidth,
  alignSelf: "center",
};
