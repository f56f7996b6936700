import { Screen, Text } from '../../components';

export default function JobsScreen() {
  return (
    <Screen>
      <Text>Jobs</Text>
    </Screen>
  );
}
