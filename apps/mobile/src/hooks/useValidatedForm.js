import { validate } from '@ilson/domain';
import { useForm } from 'react-hook-form';

const asErrors = (problems) =>
  Object.fromEntries(Object.entries(problems).map(([name, type]) => [name, { type }]));

/**
 * A react-hook-form checked by the domain's own rules. An error's `type` is a refusal code.
 * A refusal from `onSubmit` appears at its field, or else in `SubmitButton`; the input stays.
 * @param schema a domain schema, or give `check(values) → {data, problems}`
 * @returns the form, with `submit()`
 */
export function useValidatedForm({ schema, check, defaultValues, onSubmit }) {
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver(values) {
      const { data, problems } = check ? check(values) : validate(schema, values);
      const isValid = Object.keys(problems).length === 0;
      return { values: isValid ? data : {}, errors: asErrors(problems) };
    },
  });

  const submit = form.handleSubmit(async (data) => {
    try {
      await onSubmit(data);
    } catch ({ code = 'server_error', details }) {
      const name = details?.field in defaultValues ? details.field : 'root';
      form.setError(name, { type: code }, { shouldFocus: true });
    }
  });

  return { ...form, submit };
}
