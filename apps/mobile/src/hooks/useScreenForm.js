import { useNavigation } from '@react-navigation/native';
import { useLeaveGuard } from './useLeaveGuard';
import { useToast } from './useOverlays';
import { useValidatedForm } from './useValidatedForm';

/**
 * A `useValidatedForm` that is the whole point of its screen: leaving it changed asks first, and
 * a successful `onSubmit` goes back and shows `doneMessage`.
 */
export function useScreenForm({ onSubmit, doneMessage, ...options }) {
  const navigation = useNavigation();
  const toast = useToast();
  const form = useValidatedForm({
    ...options,
    async onSubmit(data) {
      await onSubmit(data);
      allowLeaving();
      toast({ message: doneMessage });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  return form;
}
