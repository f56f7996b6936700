import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export default StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: space.sm },
  figures: {
    alignItems: 'flex-start',
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tag: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
