import { Screen, Text } from '../../components';

export default function FeedScreen() {
  return (
    <Screen>
      <Text>Feed</Text>
    </Screen>
  );
}
