import { Screen, Text } from '../../components';

export default function NewRequestScreen() {
  return (
    <Screen>
      <Text>NewRequest</Text>
    </Screen>
  );
}
