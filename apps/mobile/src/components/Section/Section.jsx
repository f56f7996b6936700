import { layout } from '../../theme';
import { Row, Stack } from '../Stack/Stack';
import Text from '../Text/Text';

/** A titled part of a screen. `action` sits opposite the title. */
export default function Section({ title, action, children }) {
  return (
    <Stack>
      <Row spread wrap>
        <Text role="heading" aria-level={2} variant="section" style={layout.shrink}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
