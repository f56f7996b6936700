import { Pressable } from 'react-native';
import styles from './Touchable.styles';

/** A button, unless given another `role`, that dims under the finger. */
export default function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}
