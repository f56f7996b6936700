import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  photo: { backgroundColor: colors.viewer },
  floating: {
    position: 'absolute',
    margin: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  close: { right: 0 },
  pager: { alignSelf: 'center' },
});
