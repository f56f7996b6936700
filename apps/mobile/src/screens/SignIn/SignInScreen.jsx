import { Screen, Text } from '../../components';

export default function SignInScreen() {
  return (
    <Screen>
      <Text>SignIn</Text>
    </Screen>
  );
}
