import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export default StyleSheet.create({
  pushed: { minHeight: 56, paddingHorizontal: space.sm },
  tab: { minHeight: 64, paddingHorizontal: space.gutter },
  bell: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
});
