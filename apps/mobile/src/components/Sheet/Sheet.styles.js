import { StyleSheet } from 'react-native';
import { colors, COLUMN_WIDTH, radius, space } from '../../theme';

export default StyleSheet.create({
  atBottom: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  top: {
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
