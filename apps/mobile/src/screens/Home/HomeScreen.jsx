import { Screen, Text } from '../../components';

export default function HomeScreen() {
  return (
    <Screen>
      <Text>Home</Text>
    </Screen>
  );
}
