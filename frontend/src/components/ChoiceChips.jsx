import Chip from "./Chip.jsx";
import ChipRow from "./ChipRow.jsx";

/** One choice among `options`, each `{ value, label, icon }`. */
export default function ChoiceChips({ label, options, value, onChange, style }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
