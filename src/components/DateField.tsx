import { formatDate } from '../../locales/dateText';
import { useDevice } from '../hooks/contexts';
import { useText } from '../text';
import { ClearButton, Field, type FieldProps } from './ui';

export interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  value: string;
  maxDate?: string;
  onChange: (value: string) => void;
}

export function DateField({ mode = 'date', value, maxDate, onChange, ...field }: DateFieldProps) {
  const { t, language } = useText();
  const { DateControl } = useDevice().controls;
  const text = mode === 'date' && value ? formatDate(t, value) : value;
  return (
    <Field {...field}>
      <DateControl
        {...{ mode, value, maxDate, onChange }}
        label={field.label}
        language={language}
        text={text || t(`common.choose.${mode}`)}
      />
      {value && !field.required ? <ClearButton onPress={() => onChange('')} /> : null}
    </Field>
  );
}
