import { StyleSheet } from 'react-native';
import { radius } from '../../theme';

export default StyleSheet.create({
  photo: { height: 180, borderRadius: radius.control },
});
