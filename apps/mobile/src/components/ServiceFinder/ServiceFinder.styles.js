import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export default StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  tile: {
    width: '33.33%',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  fifth: { width: '20%', paddingHorizontal: 0 },
  clear: { marginRight: -space.md },
  results: { gap: 0, paddingVertical: space.sm },
});
