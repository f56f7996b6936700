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
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
});
