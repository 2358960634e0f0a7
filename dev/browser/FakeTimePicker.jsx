import { format } from "date-fns/format";
import Sheet from "../../frontend/src/components/Sheet.jsx";
import { applyTimeOfDay } from "../../frontend/src/features/reminders/reminderDates.js";

export default function FakeTimePicker({ title, value, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type="time"
        aria-label={title}
        defaultValue={format(value, "HH:mm")}
        style={{ padding: 12, fontSize: 28, textAlign: "center" }}
        onChange={({ target }) => target.value && onChange(applyTimeOfDay(value, target.value))}
      />
    </Sheet>
  );
}
