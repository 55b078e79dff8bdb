import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A text field of a `useSchemaForm`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...text
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...text}
    />
  );
}

/** "1,200" is twelve hundred; any other comma is the decimal mark that many keypads offer. */
function readNumber(text: string): number | null {
  const digits = text.replace(/\s/g, '').replace('−', '-');
  if (!digits) return null;
  return Number(
    /^[1-9]\d{0,2}(,\d{3})+$/.test(digits) ? digits.replaceAll(',', '') : digits.replace(',', '.'),
  );
}

/** A field whose form value is a number: null when empty, and NaN for other text, which the schema refuses. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...text
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  return (
    <TextField
      ref={ref}
      inputMode="numeric"
      value={Object.is(readNumber(typed), value) ? typed : String(value ?? '')}
      onChangeText={(next) => {
        setTyped(next);
        onChange(readNumber(next));
      }}
      error={fieldState.error?.message}
      {...text}
    />
  );
}
