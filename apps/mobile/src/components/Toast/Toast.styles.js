import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space, TOUCH_TARGET } from '../../theme';

export default StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  untouchable: { pointerEvents: 'none' },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
