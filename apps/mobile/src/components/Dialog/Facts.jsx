import { layout } from '../../theme';
import { Row, Stack } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './Dialog.styles';

/** What is about to be agreed to, as `[{label, value, isKey?}]`. */
export default function Facts({ facts }) {
  return (
    <Stack gap="sm" style={styles.facts}>
      {facts.map(({ label, value, isKey }) => (
        <Row key={label} spread wrap gap="xs" style={styles.fact}>
          <Text variant="detail" color="soft" style={styles.label}>
            {label}
          </Text>
          <Text
            variant={isKey ? 'section' : 'label'}
            color={isKey ? 'primaryDark' : 'text'}
            style={layout.shrink}
          >
            {value}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
