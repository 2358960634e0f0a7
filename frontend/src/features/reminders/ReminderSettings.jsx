import { format } from "date-fns/format";
import { openSettings } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import Chip from "../../components/Chip.jsx";
import ChipRow from "../../components/ChipRow.jsx";
import Row from "../../components/Row.jsx";
import RowGroup from "../../components/RowGroup.jsx";
import SwitchRow from "../../components/SwitchRow.jsx";
import { useToast } from "../../components/ToastProvider.jsx";
import { useServices } from "../../services/ServicesContext.js";
import { spacing } from "../../theme/layout.js";
import { useSetting } from "../settings/useSetting.js";
import { applyTimeOfDay } from "./reminderDates.js";
import { changeReminder, enableReminders } from "./reminderThunks.js";

function WeekdayChips({ weekdays, onChange }) {
  const { t } = useTranslation();
  const showToast = useToast();

  function toggleWeekday(weekday) {
    const otherWeekdays = weekdays.filter((day) => day !== weekday);
    if (!weekdays.includes(weekday)) onChange([...weekdays, weekday].sort());
    else if (otherWeekdays.length > 0) onChange(otherWeekdays);
    else showToast({ message: t("reminders.keepOneDay") });
  }

  return (
    <ChipRow role="group" aria-label={t("reminders.days")} style={styles.weekdays}>
      {t("reminders.weekdays", { returnObjects: true }).map((name, index) => (
        <Chip
          key={name}
          role="checkbox"
          label={name.slice(0, 3)}
          aria-label={name}
          isSelected={weekdays.includes(index + 1)}
          style={styles.weekday}
          onPress={() => toggleWeekday(index + 1)}
        />
      ))}
    </ChipRow>
  );
}

export default function ReminderSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { TimePicker } = useServices();
  const [{ enabled, timeOfDay, weekdays }] = useSetting("reminder");
  const [isPermissionDenied] = useSetting("isNotificationDenied");
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const time = applyTimeOfDay(new Date(), timeOfDay);
  const change = (changes) => dispatch(changeReminder(changes));

  return (
    <>
      <RowGroup label={t("reminders.title")}>
        <SwitchRow
          icon="bell-outline"
          title={t("reminders.channelName")}
          detail={t("reminders.detail")}
          isOn={enabled}
          onChange={(isOn) => (isOn ? dispatch(enableReminders()) : change({ enabled: false }))}
        />
        {isPermissionDenied && (
          <Row
            role="link"
            icon="bell-off-outline"
            title={t("reminders.openSettings")}
            detail={t("reminders.denied")}
            isExternal
            onPress={() =>
              openSettings().catch(() => showToast({ message: t("common.linkFailed") }))
            }
          />
        )}
        {enabled && (
          <Row
            icon="clock-outline"
            title={t("reminders.time")}
            detail={time.toLocaleTimeString([], { hour: "numeric", minute: "2-digit" })}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {enabled && (
          <WeekdayChips weekdays={weekdays} onChange={(days) => change({ weekdays: days })} />
        )}
      </RowGroup>
      {isPickerOpen && (
        <TimePicker
          title={t("reminders.time")}
          value={time}
          onChange={(date) => change({ timeOfDay: format(date, "HH:mm") })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { padding: spacing.lg },
  weekday: { minWidth: 66 },
});
