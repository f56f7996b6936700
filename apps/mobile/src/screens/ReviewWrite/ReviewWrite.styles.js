import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export default StyleSheet.create({
  centred: { alignItems: 'center' },
  star: { padding: space.xs },
});
