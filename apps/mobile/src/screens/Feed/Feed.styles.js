import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../theme';

export default StyleSheet.create({
  filters: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  overList: { position: 'absolute', top: 0, alignSelf: 'center' },
  pill: { paddingHorizontal: space.lg, borderRadius: radius.round, ...shadows.floating },
  card: { gap: 0, padding: 0 },
  cardBody: { gap: space.md, padding: space.lg, paddingBottom: space.md },
  cardTop: { alignItems: 'flex-start' },
  thumbnail: { width: 72, height: 72, borderRadius: radius.control },
  photoCount: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 0,
  },
  cardFoot: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
