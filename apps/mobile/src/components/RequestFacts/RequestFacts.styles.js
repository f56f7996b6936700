import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme';

export default StyleSheet.create({
  row: { alignItems: 'baseline' },
  label: { flex: 2 },
  value: { flex: 3 },
  rule: { height: 1, backgroundColor: colors.border },
  thumbnail: { width: 72, height: 72, borderRadius: radius.control },
});
