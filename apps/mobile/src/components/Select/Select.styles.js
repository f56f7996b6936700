import { Platform, StyleSheet } from 'react-native';
import { colors, space, type } from '../../theme';
import textField from '../TextField/TextField.styles';

const { fontFamily, fontSize } = type.body;

export default StyleSheet.create({
  box: { ...StyleSheet.flatten(textField.box), minHeight: 52, paddingVertical: space.sm },
  active: StyleSheet.flatten(textField.focused),
  invalid: StyleSheet.flatten(textField.invalid),
  // Android's screen reader skips a view that is wholly transparent.
  unseen: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    fontFamily,
    fontSize,
  },
  wheelItem: { fontFamily, color: colors.text },
});
