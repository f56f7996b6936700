import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  inGutter: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  line: { height: 16, borderRadius: radius.small, backgroundColor: colors.sunken },
});
