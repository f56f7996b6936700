import { Screen, Text } from '../../components';

export default function ChatRoomScreen() {
  return (
    <Screen>
      <Text>ChatRoom</Text>
    </Screen>
  );
}
