import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../theme/ThemeProvider.jsx";

/** A decorative landscape that fades into the page. `focus` is how far down it is cropped around. */
export default function SceneBanner({ source, focus, style }) {
  const { colors } = useTheme();

  return (
    <View style={style}>
      <Image
        source={source}
        contentPosition={{ top: focus, left: "50%" }}
        accessibilityLabel=""
        style={styles.scene}
      />
      <LinearGradient colors={[`${colors.page}00`, colors.page]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, height: 56 },
});
