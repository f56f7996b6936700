import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme';

/** Always decoration: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, color = 'soft', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
