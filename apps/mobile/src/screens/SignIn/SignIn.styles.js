import { StyleSheet } from 'react-native';
import { colors, radius, space, type } from '../../theme';

export default StyleSheet.create({
  masthead: { minHeight: 64, paddingLeft: space.gutter, paddingRight: space.sm },
  hero: { padding: space.gutter, borderRadius: radius.sheet, backgroundColor: colors.primary },
  steps: { alignItems: 'stretch' },
  step: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryDark,
  },
  boxes: { gap: space.xs },
  box: {
    flex: 1,
    minWidth: 0,
    maxWidth: 56,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: type.title.fontFamily,
    fontSize: type.title.fontSize,
    fontWeight: 'normal',
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
