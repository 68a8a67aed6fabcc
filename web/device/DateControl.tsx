import type { DateControlProps } from '../../src/device/controls';
import { colors, space, TOUCH, typeStyles } from '../../src/theme';

const style = {
  ...typeStyles.input,
  lineHeight: 'normal',
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH,
  padding: `0 ${space.md}px`,
  border: 0,
  background: 'none',
  color: colors.ink,
};

export const DateControl = ({ mode, label, value, maxDate, onChange }: DateControlProps) => (
  <input
    type={mode}
    aria-label={label}
    value={value}
    // Without a limit, the year would take six digits.
    max={mode === 'date' ? (maxDate ?? '9999-12-31') : undefined}
    onChange={event => onChange(event.target.value)}
    style={style}
  />
);
