import { Screen, Text } from '../../components';

export default function SupportScreen() {
  return (
    <Screen>
      <Text>Support</Text>
    </Screen>
  );
}
