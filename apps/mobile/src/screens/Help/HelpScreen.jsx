import { Screen, Text } from '../../components';

export default function HelpScreen() {
  return (
    <Screen>
      <Text>Help</Text>
    </Screen>
  );
}
