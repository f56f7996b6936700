import { Screen, Text } from '../../components';

export default function SettingsScreen() {
  return (
    <Screen>
      <Text>Settings</Text>
    </Screen>
  );
}
