import { Screen, Text } from '../../components';

export default function ReviewWriteScreen() {
  return (
    <Screen>
      <Text>ReviewWrite</Text>
    </Screen>
  );
}
