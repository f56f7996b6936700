import { Stack, Text } from '../../components';

export default function StepTitle({ title, hint }) {
  return (
    <Stack gap="xs">
      <Text role="heading" aria-level={2} aria-live="polite" variant="title">
        {title}
      </Text>
      {hint && (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
