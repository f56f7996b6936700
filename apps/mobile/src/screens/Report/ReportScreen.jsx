import { Screen, Text } from '../../components';

export default function ReportScreen() {
  return (
    <Screen>
      <Text>Report</Text>
    </Screen>
  );
}
