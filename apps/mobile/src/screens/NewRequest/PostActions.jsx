import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SendButton } from '../../components';
import { useIsArmed } from './useIsArmed';

export default function PostActions({ form, isWaiting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isArmed = useIsArmed();
  const { refusal } = form;

  if (refusal?.code === 'already_posted') {
    return (
      <>
        <Notice tone="warning" message={t('newRequest.alreadyPosted')} />
        <Button
          label={t('newRequest.seePosted')}
          onPress={() => navigation.navigate('RequestDetail', { requestId: refusal.details.id })}
        />
        <SendButton
          variant="outline"
          label={t('newRequest.postAnother')}
          onPress={form.postAsAnother}
        />
      </>
    );
  }
  return (
    <SendButton
      label={t('newRequest.post')}
      error={refusal && (refusal.code ?? 'server_error')}
      busy={form.isPosting || isWaiting}
      disabled={!isArmed || Boolean(form.problems.description)}
      onPress={form.post}
    />
  );
}
