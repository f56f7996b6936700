import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../theme';

export default StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
