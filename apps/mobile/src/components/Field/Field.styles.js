import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  below: { alignItems: 'flex-start' },
});
