import { Screen, Text } from '../../components';

export default function ProProfileScreen() {
  return (
    <Screen>
      <Text>ProProfile</Text>
    </Screen>
  );
}
