import { Screen, Text } from '../../components';

export default function OperatorScreen() {
  return (
    <Screen>
      <Text>Operator</Text>
    </Screen>
  );
}
