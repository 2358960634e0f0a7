import { Text } from "react-native";
import { createThemedStyles } from "../../theme/ThemeProvider.jsx";

/** The content of a text element, from a list of `{ text, isMatch }`. */
export default function Highlights({ parts }) {
  const styles = useStyles();

  return parts.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="search-highlight" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { backgroundColor: colors.selected, color: colors.text },
}));
