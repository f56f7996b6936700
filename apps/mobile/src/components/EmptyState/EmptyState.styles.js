import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export default StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  action: { paddingHorizontal: space.xl },
});
