import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';

export default StyleSheet.create({
  card: {
    width: 260,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  top: { paddingHorizontal: 14, paddingVertical: space.md, backgroundColor: colors.primaryTint },
  replacedTop: { backgroundColor: colors.sunken },
  struck: { textDecorationLine: 'line-through' },
  body: { paddingHorizontal: 14, paddingVertical: space.md },
});
