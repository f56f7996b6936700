import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';

export default StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.sunken, borderWidth: 0 },
});
