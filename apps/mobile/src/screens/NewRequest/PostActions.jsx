import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SendButton } from '../../components';

// Post lies where Next just was, and a double tap on Next must not skip the review.
const DOUBLE_TAP_MS = 350;

export default function PostActions({ form, isWaiting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isArmed, setIsArmed] = useState(false);
  const { refusal } = form;

  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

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
