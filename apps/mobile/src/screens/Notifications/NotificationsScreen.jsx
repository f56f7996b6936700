import { Screen, Text } from '../../components';

export default function NotificationsScreen() {
  return (
    <Screen>
      <Text>Notifications</Text>
    </Screen>
  );
}
