import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { AppText, Button, ButtonRow, Dialog, Tappable } from '../../components/ui';
import { useText } from '../../text';
import { colors, space, TOUCH } from '../../theme';
import type { DateControlProps } from '../controls';
import { endOfDay, pickerDateFor, valueOfPickerDate } from './pickerDates';

export function DateControl(props: DateControlProps) {
  const { mode, label, value, text, language, maxDate } = props;
  const { t } = useText();
  // Android brings its own dialog. On iOS this is what ours shows until the user confirms it.
  const [draft, setDraft] = useState<Date>();
  const maximumDate = maxDate ? endOfDay(maxDate) : undefined;
  const close = () => setDraft(undefined);

  function choose(picked: Date) {
    close();
    props.onChange(valueOfPickerDate(mode, picked));
  }

  function open() {
    Keyboard.dismiss();
    const initial = pickerDateFor(mode, value, Date.now());
    if (Platform.OS === 'ios') return setDraft(initial);
    DateTimePickerAndroid.open({
      mode,
      maximumDate,
      value: initial,
      is24Hour: true,
      onValueChange: (_event, picked) => choose(picked),
    });
  }

  return (
    <>
      <Tappable aria-label={label} aria-valuetext={text} onPress={open} style={styles.field}>
        <AppText variant="input" color={value ? 'ink' : 'secondary'}>
          {text}
        </AppText>
      </Tappable>
      {draft ? (
        <Dialog label={label} width={380} onClose={close}>
          <AppText role="heading" variant="section">
            {label}
          </AppText>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            maximumDate={maximumDate}
            locale={language}
            accentColor={colors.brand}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={styles.picker}
          />
          <ButtonRow>
            <Button grow variant="grey" label={t('common.cancel')} onPress={close} />
            <Button grow label={t('common.done')} onPress={() => choose(draft)} />
          </ButtonRow>
        </Dialog>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: space.md },
  picker: { alignSelf: 'center' },
});
