import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  link: { flex: 1, width: 2, backgroundColor: colors.border },
  reached: { borderColor: colors.primary, backgroundColor: colors.primary },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
