import { View } from 'react-native';
import Touchable from '../Touchable/Touchable';
import styles from './Card.styles';

/** With `onPress` the whole card is one button, so it must hold no other. */
export default function Card({ style, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return <Frame style={[styles.card, style]} {...props} />;
}
