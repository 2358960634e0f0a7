import { Text } from "react-native";
import AppText from "../../components/AppText.jsx";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";

/** `parts` is a list of `{ text, isMatch }`. */
export default function HighlightedText({ parts, ...textProps }) {
  const styles = useStyles();

  return (
    <AppText {...textProps}>
      {parts.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-highlight" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { backgroundColor: colors.selected, color: colors.text },
}));
