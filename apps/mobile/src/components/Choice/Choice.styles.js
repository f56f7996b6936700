import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';

export default StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  card: {
    minHeight: 52,
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryWash },
});
