import { Text } from "react-native";
import { useTheme } from "../theme/ThemeProvider.jsx";
import { maxFontScales, scaleTextStyle, textStyles } from "../theme/typography.js";

const TITLE_FONT_SIZE = 22;

/** `variant` names a text style, `color` a theme colour, and `scale` is the reader's text size. */
export default function AppText({
  variant = "body",
  color = "text",
  scale = 1,
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const textStyle = textStyles[variant];
  const isTitle = textStyle.fontSize >= TITLE_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? maxFontScales.title : maxFontScales.text}
      style={[
        scaleTextStyle(textStyle, scale),
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
