import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../../theme';

const floating = {
  position: 'absolute',
  bottom: space.md,
  borderRadius: radius.round,
  ...shadows.floating,
};

export default StyleSheet.create({
  // The list is upside down: this starts a short conversation at the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: space.md },
  waiting: { flex: 1, paddingTop: space.md, overflow: 'hidden' },
  older: { minHeight: 56, justifyContent: 'center', paddingHorizontal: space.gutter },
  pill: { ...floating, alignSelf: 'center' },
  toLatest: { ...floating, right: space.md, backgroundColor: colors.card },
});
