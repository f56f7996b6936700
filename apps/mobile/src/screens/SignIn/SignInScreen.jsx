import { formatPhone } from '@ilson/domain';
import { useState } from 'react';
import CodeStep from './CodeStep';
import PhoneStep from './PhoneStep';

export default function SignInScreen() {
  const [sent, setSent] = useState(null);
  const [lastPhone, setLastPhone] = useState('');

  function changeNumber() {
    setLastPhone(formatPhone(sent.phone));
    setSent(null);
  }

  if (sent) return <CodeStep sent={sent} onBack={changeNumber} />;
  return <PhoneStep phone={lastPhone} onSent={setSent} />;
}
