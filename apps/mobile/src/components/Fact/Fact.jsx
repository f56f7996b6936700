import { layout } from '../../theme';
import Icon from '../Icon/Icon';
import { Row } from '../Stack/Stack';
import Text from '../Text/Text';

/** One line of a card, such as a place or a date, behind its icon. */
export default function Fact({ icon, color = 'soft', children }) {
  return (
    <Row gap="sm" style={layout.shrink}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="detail" color={color} style={layout.shrink}>
        {children}
      </Text>
    </Row>
  );
}
