import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormInput, type Bound } from '../../../components/form/fields';
import { IconButton, type InputFieldProps } from '../../../components/ui';
import { useText } from '../../../text';

export function PasswordInput<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & InputFieldProps,
) {
  const { t } = useText();
  const [isShown, setIsShown] = useState(false);
  return (
    <FormInput
      {...props}
      icon="lock"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isShown ? 'eyeOff' : 'eye'}
          label={t(isShown ? 'auth.hide' : 'auth.show')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
