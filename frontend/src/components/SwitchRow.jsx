import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { radii, shadows } from "../theme/layout.js";
import { createThemedStyles } from "../theme/ThemeProvider.jsx";
import Row from "./Row.jsx";

const TRACK = { width: 50, height: 30, padding: 3 };
const THUMB_SIZE = TRACK.height - 2 * TRACK.padding;
const THUMB_TRAVEL = TRACK.width - TRACK.height;

/** A row that is one switch as a whole, so its target is large and it has a single label. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { ...TRACK, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onPicture,
    boxShadow: shadows.card,
  },
}));
