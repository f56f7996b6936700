import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export default StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  request: { marginTop: space.xs / 2, rowGap: space.xs },
});
