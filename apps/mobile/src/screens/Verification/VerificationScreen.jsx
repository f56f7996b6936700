import { Screen, Text } from '../../components';

export default function VerificationScreen() {
  return (
    <Screen>
      <Text>Verification</Text>
    </Screen>
  );
}
