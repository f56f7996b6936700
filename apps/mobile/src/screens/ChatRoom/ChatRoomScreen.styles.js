import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, space } from '../../theme';

export default StyleSheet.create({
  profile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginRight: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  menu: { gap: 0, paddingBottom: space.lg },
  person: { paddingBottom: space.md },
});
