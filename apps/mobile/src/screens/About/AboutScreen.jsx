import { Screen, Text } from '../../components';

export default function AboutScreen() {
  return (
    <Screen>
      <Text>About</Text>
    </Screen>
  );
}
