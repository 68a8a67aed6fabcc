import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FailureStrip } from '../FailureNotices';
import { useSheetGuard } from '../Sheet';
import { Button, type InputFieldProps } from '../ui';
import { FormInput } from './fields';
import { useSubmit } from './useSubmit';

interface Props extends Pick<InputFieldProps, 'label' | 'hint' | 'placeholder' | 'multiline'> {
  schema: z.ZodType<string, string>;
  initialText?: string;
  saveLabel: string;
  destructive?: boolean;
  onSave: (text: string) => unknown;
}

/** The inside of a sheet that asks for one piece of text. */
export function TextPrompt({
  schema,
  initialText = '',
  saveLabel,
  destructive,
  onSave,
  ...input
}: Props) {
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const { submit, failure, isSaving } = useSubmit(form);
  const save = submit(({ text }) => onSave(text));
  useSheetGuard(form.formState.isDirty);
  return (
    <>
      <FormInput
        {...input}
        autoFocus
        control={form.control}
        name="text"
        onSubmitEditing={input.multiline ? undefined : save}
      />
      <FailureStrip error={failure} />
      <Button
        variant={destructive ? 'destructive' : 'main'}
        label={saveLabel}
        busy={isSaving}
        onPress={save}
      />
    </>
  );
}
