import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  content: { gap: space.lg, paddingTop: 0 },
  hero: { padding: space.gutter, borderRadius: radius.sheet, backgroundColor: colors.primary },
  sideAction: { marginRight: -space.sm },
});
