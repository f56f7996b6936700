import { useNavigation } from '@react-navigation/native';
import { useLeaveGuard } from './useLeaveGuard';
import { useToast } from './useOverlays';
import { useValidatedForm } from './useValidatedForm';

const goBack = (navigation) => navigation.goBack();

/**
 * A `useValidatedForm` that is the whole point of its screen: leaving it changed asks first, and
 * a successful `onSubmit` shows `doneMessage` and goes back, or calls `leave(navigation)`.
 */
export function useScreenForm({ onSubmit, doneMessage, leave = goBack, ...options }) {
  const navigation = useNavigation();
  const toast = useToast();
  const form = useValidatedForm({
    ...options,
    async onSubmit(data) {
      await onSubmit(data);
      allowLeaving();
      toast({ message: doneMessage });
      if (navigation.isFocused()) leave(navigation);
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  return form;
}
