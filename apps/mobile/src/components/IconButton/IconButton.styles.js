import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme';

export default StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  badge: { position: 'absolute', top: -2, right: -space.xs },
});
