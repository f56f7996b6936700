import { StyleSheet } from 'react-native';
import { colors, space } from '../../../theme';

export default StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The summary takes the spare width. A button with no room beside it gets a row of its own.
  summary: { flexGrow: 100, flexShrink: 1, flexBasis: 160 },
  step: { flexGrow: 1, flexShrink: 1 },
  service: { flexShrink: 1, marginLeft: space.xs / 2 },
});
