import { Screen, Text } from '../../components';

export default function RequestDetailScreen() {
  return (
    <Screen>
      <Text>RequestDetail</Text>
    </Screen>
  );
}
