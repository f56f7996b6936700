import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space, TOUCH_TARGET } from '../../theme';

export default StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: space.gutter,
    marginVertical: space.xs,
    padding: 3,
    borderRadius: radius.control + 3,
    backgroundColor: colors.sunken,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.card, ...shadows.card },
});
