import { Screen, Text } from '../../components';

export default function AccountEditScreen() {
  return (
    <Screen>
      <Text>AccountEdit</Text>
    </Screen>
  );
}
