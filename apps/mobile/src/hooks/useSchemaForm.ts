import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, messageOf } from '@/api/errors';

/**
 * A form checked by the schema that the server uses. `submit` hands valid values to `save`. If that fails,
 * the reason shows beside its field, or else as `problem`.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  save: (values: Output) => unknown,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  function explain(error: unknown) {
    const named = Object.entries(error instanceof ApiError ? error.fields : {});
    const ours = named.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of ours) form.setError(name as Path<Input>, { message });
    if (!ours.length) form.setError('root', { message: messageOf(error) });
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      explain(error);
    }
  });

  return {
    ...form,
    submit: () => submit(),
    problem: errors.root?.message,
    /** Whether leaving now would lose something. */
    unsaved: isDirty && !isSubmitting && !isSubmitSuccessful,
  };
}
