import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  centre: { justifyContent: 'center' },
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '86%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  facts: { padding: space.lg, borderRadius: radius.control, backgroundColor: colors.page },
  fact: { alignItems: 'baseline' },
  value: { flex: 1, textAlign: 'right' },
  actions: { paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.lg },
});
