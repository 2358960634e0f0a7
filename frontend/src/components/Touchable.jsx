import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a Pressable with a role, and pressed and disabled states. */
export default function Touchable({ role = "button", style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
