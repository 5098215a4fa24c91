import type { TimePickerProps } from '../../client/src/device/types';
import { colors, fonts, radius, space } from '../../client/src/theme';

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  minHeight: 54,
  paddingInline: space.inset,
  border: 0,
  borderRadius: radius.card,
  background: colors.parentTint,
  color: colors.parentDeep,
  font: `17px ${fonts.regular}`,
};
