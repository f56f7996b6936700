import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  rows: { gap: 0, paddingVertical: space.xs },
  toggle: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
