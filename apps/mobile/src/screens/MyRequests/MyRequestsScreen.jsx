import { Screen, Text } from '../../components';

export default function MyRequestsScreen() {
  return (
    <Screen>
      <Text>MyRequests</Text>
    </Screen>
  );
}
