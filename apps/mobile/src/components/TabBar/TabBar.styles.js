import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export default StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
  },
  // As wide as the tab, so that a long count has room beside the icon.
  icon: { alignSelf: 'stretch', alignItems: 'center' },
  badge: { position: 'absolute', top: -4, left: '50%', marginLeft: space.xs },
});
