import Icon from "./Icon.jsx";

/** `lockState` is "locked", "unlocked" (by a free choice) or "owned", which needs no icon. */
export default function LockIcon({ lockState, size = 20 }) {
  if (lockState === "owned") return null;
  return lockState === "locked" ? (
    <Icon name="lock-outline" size={size} color="secondary" />
  ) : (
    <Icon name="lock-open-variant-outline" size={size} color="success" />
  );
}
