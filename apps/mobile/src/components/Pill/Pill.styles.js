import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';

export default StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    // Round on one line, and still a neat box on two.
    borderRadius: radius.control,
  },
});
