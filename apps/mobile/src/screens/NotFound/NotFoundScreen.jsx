import { Header, Screen, Unavailable } from '../../components';

export default function NotFoundScreen() {
  return (
    <Screen header={<Header />}>
      <Unavailable code="not_found" />
    </Screen>
  );
}
