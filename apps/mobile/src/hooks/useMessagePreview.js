import { useTranslation } from 'react-i18next';

/** Returns `preview(message, side)`: a message in one line, as that side of its thread reads it. */
export function useMessagePreview() {
  const { t } = useTranslation();
  return ({ hidden, type, body, event }, side) => {
    if (hidden) return t('message.hidden');
    if (type === 'text') return body.replace(/\s+/g, ' ');
    if (type === 'image') return t('message.photo');
    return t([`systemMessage.${event}`, 'notification.unknown'], { context: side });
  };
}
