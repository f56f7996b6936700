import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  centre: { justifyContent: 'center' },
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '92%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.xl, paddingBottom: space.md },
  facts: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
  // A value too long to sit beside its label goes under it.
  fact: { alignItems: 'baseline' },
  label: { marginRight: space.md },
  actions: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.gutter },
  // Side by side with the action on the right, or above the other where they do not fit.
  answers: { flexDirection: 'row-reverse' },
});
