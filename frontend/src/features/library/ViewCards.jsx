import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.jsx";
import Icon from "../../components/Icon.jsx";
import Touchable from "../../components/Touchable.jsx";
import { pigmentShades, pigments } from "../../theme/colors.js";
import { radii, spacing } from "../../theme/layout.js";

const VIEWS = [
  { name: "map", icon: "map-outline", pigment: "malachite" },
  { name: "timeline", icon: "timeline-clock-outline", pigment: "lapis" },
];

/** The cards that open the map and the timeline. */
export default function ViewCards() {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {VIEWS.map(({ name, icon, pigment }) => (
        <Touchable key={name} style={styles.card} onPress={() => router.push(`/${name}`)}>
          <LinearGradient
            colors={[pigments[pigment], pigmentShades[pigment]]}
            style={styles.content}
          >
            <View style={styles.icon}>
              <Icon name={icon} size={44} color="goldOnPicture" />
            </View>
            <AppText variant="articleSubheading" color="onPicture">
              {t(`views.${name}`)}
            </AppText>
            <AppText variant="detail" color="onPicture">
              {t(`library.viewHint.${name}`)}
            </AppText>
          </LinearGradient>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  card: { flex: 1, borderRadius: radii.card, overflow: "hidden" },
  content: { flexGrow: 1, padding: spacing.lg },
  icon: { alignSelf: "flex-end" },
});
