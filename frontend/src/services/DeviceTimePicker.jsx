import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import Sheet from "../components/Sheet.jsx";
import { useTheme } from "../theme/ThemeProvider.jsx";

/** The platform's time picker: a dialog on Android, and a wheel in a sheet on iOS. */
export default function DeviceTimePicker({ title, value, onChange, onClose }) {
  const { isDark } = useTheme();

  function handleDialogChange(_event, date) {
    onClose();
    onChange(date);
  }

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        mode="time"
        value={value}
        onValueChange={handleDialogChange}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant={isDark ? "dark" : "light"}
        value={value}
        style={{ alignSelf: "center" }}
        onValueChange={(_event, date) => onChange(date)}
      />
    </Sheet>
  );
}
