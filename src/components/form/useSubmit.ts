import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { fieldMessages } from '../../api/failure';
import { useText } from '../../text';

/** The error type of a message that is already a sentence, rather than a problem's code. */
export const WORDED = 'worded';

/** Validates and saves a form. A refusal goes under the field it names, and nothing typed is lost. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
) {
  const { t } = useText();
  const [failure, setFailure] = useState<unknown>();
  const isRunning = useRef(false);

  function report(error: unknown) {
    const named = Object.entries(fieldMessages(t, error)).filter(
      ([name]) => name in form.getValues(),
    );
    for (const [name, message] of named) {
      form.setError(name as Path<Values>, { type: WORDED, message }, { shouldFocus: true });
    }
    if (named.length === 0) setFailure(error);
  }

  const submit = (save: (values: Output) => unknown) => async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(undefined);
    await form.handleSubmit(save)().catch(report);
    isRunning.current = false;
  };

  return { submit, failure, isSaving: form.formState.isSubmitting };
}
