export const fonts = {
  medium: "PlusJakartaSans_500Medium",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
  serif: "NotoSerif_400Regular",
  serifItalic: "NotoSerif_400Regular_Italic",
  serifBold: "NotoSerif_700Bold",
  hieroglyphs: "NotoSansEgyptianHieroglyphs",
};

export const textStyles = {
  pageTitle: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  section: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  eyebrow: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
  articleTitle: { fontFamily: fonts.serifBold, fontSize: 32, lineHeight: 40 },
  displayTitle: { fontFamily: fonts.serifBold, fontSize: 28, lineHeight: 36 },
  articleHeading: { fontFamily: fonts.serifBold, fontSize: 22, lineHeight: 30 },
  articleSubheading: { fontFamily: fonts.serifBold, fontSize: 18, lineHeight: 26 },
  articleBody: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 28 },
  articleDetail: { fontFamily: fonts.serif, fontSize: 15, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.serifBold, fontSize: 16, lineHeight: 22 },
};

/** The reader's text sizes, as multiples of the article styles. */
export const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5];

/** Limits on the system's text scale, for text that already is large or sits in a fixed bar. */
export const maxFontScales = { fixed: 1.2, title: 1.4, text: 2 };

export function scaleTextStyle(style, scale) {
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
