import { COLORS, FONT_FAMILY, RADIUS, TYPE } from '@/constants/theme';
import type { DatePickerProps } from '@/device/date-picker';

export function DatePicker({ label, wallClock, language, scheme, onChange }: DatePickerProps) {
  const { ink, well } = COLORS[scheme];
  return (
    <input
      type="datetime-local"
      required
      min="1900-01-01T00:00"
      max="2999-12-31T23:59"
      aria-label={label}
      defaultValue={wallClock.toISOString().slice(0, 16)}
      onChange={({ target }) => target.validity.valid && onChange(new Date(target.valueAsNumber))}
      style={{
        margin: '8px 0 16px',
        padding: 16,
        border: 0,
        borderRadius: RADIUS.button,
        font: `${TYPE.section.size}px ${FONT_FAMILY[language]}`,
        color: ink,
        background: well,
      }}
    />
  );
}
