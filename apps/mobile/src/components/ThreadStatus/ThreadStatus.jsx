import { useTranslation } from 'react-i18next';
import Pill from '../Pill/Pill';
import StatusPill from '../StatusPill/StatusPill';

const ENDED_WITH_THE_REQUEST = ['cancelled', 'expired'];

/** The request's status, unless this thread's quote has dropped out of it. */
export default function ThreadStatus({ thread }) {
  const { t } = useTranslation();
  const { endReason } = thread.acceptance;
  if (!endReason || ENDED_WITH_THE_REQUEST.includes(endReason)) {
    return <StatusPill request={thread.request} />;
  }
  return <Pill label={t(`threadStatus.${endReason}`)} />;
}
