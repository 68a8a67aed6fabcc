import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** Plain `autoFocus` would scroll the page to where the sheet is before it has slid in. */
export function SheetInput({
  autoFocus,
  ref,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }) {
  const input = useRef<TextInput & HTMLInputElement>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useEffect(() => {
    if (autoFocus) input.current?.focus({ preventScroll: true });
  }, [autoFocus]);
  return <TextInput {...props} ref={input} />;
}
