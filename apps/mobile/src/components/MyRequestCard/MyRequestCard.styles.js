import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  name: { gap: 0 },
});
