import { useController } from 'react-hook-form';
import PhotoField from './PhotoField';

/** A `PhotoField` bound to one value of a `useValidatedForm`. */
export default function FormPhotoField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <PhotoField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.type}
      {...props}
    />
  );
}
