import Button from '../Button/Button';
import IconTile from '../IconTile/IconTile';
import { Stack } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './EmptyState.styles';

export default function EmptyState({ icon, title, hint, actionLabel, onAction }) {
  return (
    <Stack gap="lg" style={styles.empty}>
      <IconTile icon={icon} size={64} />
      <Stack gap="xs">
        <Text centered variant="section">
          {title}
        </Text>
        {hint && (
          <Text centered variant="detail" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </Stack>
  );
}
