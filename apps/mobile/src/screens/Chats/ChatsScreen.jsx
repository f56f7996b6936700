import { Screen, Text } from '../../components';

export default function ChatsScreen() {
  return (
    <Screen>
      <Text>Chats</Text>
    </Screen>
  );
}
