import { Card } from '../../components';
import Byline from './Byline';
import { DecisionButton, Decisions } from './Decisions';

export default function SuspendedCard({ item }) {
  return (
    <Card role="article">
      <Byline person={item} />
      <Decisions aboutUserId={item.id}>
        <DecisionButton decision="reinstate" id={item.id} />
      </Decisions>
    </Card>
  );
}
