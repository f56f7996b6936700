import { Screen, Text } from '../../components';

export default function ProProfileEditScreen() {
  return (
    <Screen>
      <Text>ProProfileEdit</Text>
    </Screen>
  );
}
