import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/ui';
import type { DateControlProps } from '../../src/device/controls';
import { colors, radii, space, TOUCH, typeStyles } from '../../src/theme';

const inputStyle = {
  ...typeStyles.input,
  lineHeight: 'normal',
  minHeight: TOUCH,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radii.input,
  outlineColor: colors.brand,
  background: 'none',
};

/** Shown in words except while it is being typed, since a browser may put the month first. */
export function DateControl({ mode, label, value, text, maxDate, onChange }: DateControlProps) {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <View style={styles.control}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        // Without a limit, the year would take six digits.
        max={mode === 'date' ? (maxDate ?? '9999-12-31') : undefined}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        style={{ ...inputStyle, color: isTyping ? colors.ink : colors.clear }}
      />
      {isTyping ? null : (
        <AppText
          aria-hidden
          numberOfLines={1}
          variant="input"
          color={value ? 'ink' : 'secondary'}
          style={styles.words}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, justifyContent: 'center' },
  words: { position: 'absolute', left: space.md, right: space.xxl, pointerEvents: 'none' },
});
