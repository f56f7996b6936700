import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});
