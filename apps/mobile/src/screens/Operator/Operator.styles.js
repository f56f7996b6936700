import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  action: { flexGrow: 1 },
  quoted: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.sunken },
});
