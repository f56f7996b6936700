import { Card, Stack, Text } from '../../components';
import styles from './Settings.styles';

export default function Group({ title, footer, children }) {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="label" color="muted">
        {title}
      </Text>
      <Card style={styles.rows}>{children}</Card>
      {footer}
    </Stack>
  );
}
