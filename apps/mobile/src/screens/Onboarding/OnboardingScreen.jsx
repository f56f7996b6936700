import { Screen, Text } from '../../components';

export default function OnboardingScreen() {
  return (
    <Screen>
      <Text>Onboarding</Text>
    </Screen>
  );
}
