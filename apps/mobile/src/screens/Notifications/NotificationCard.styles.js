import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  unread: { borderColor: colors.primaryTint },
  dot: {
    width: 8,
    height: 8,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
