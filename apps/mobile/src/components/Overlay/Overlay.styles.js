import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export default StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
});
