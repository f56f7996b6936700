import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';

const centred = { alignItems: 'center', justifyContent: 'center' };
const width = '14.28%';

export default StyleSheet.create({
  calendar: { gap: space.xs, padding: space.xs },
  system: { alignSelf: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width, paddingBottom: space.xs },
  cell: { ...centred, width, minHeight: TOUCH_TARGET },
  disc: { ...centred, minWidth: 38, minHeight: 38, borderRadius: radius.round },
  today: { backgroundColor: colors.primaryWash },
  chosen: { backgroundColor: colors.primary },
});
