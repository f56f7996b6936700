import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export default StyleSheet.create({
  questions: { gap: 0, paddingVertical: space.xs },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  answer: { paddingBottom: space.md },
});
