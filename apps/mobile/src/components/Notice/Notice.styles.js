import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';

export default StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    borderRadius: radius.control,
  },
  strip: { borderRadius: 0, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
