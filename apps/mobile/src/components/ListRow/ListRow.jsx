import { View } from 'react-native';
import { layout } from '../../theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './ListRow.styles';

/** One line of a menu. `children` sit at its right end, before the arrow of a pressable one. */
export default function ListRow({
  icon,
  leading,
  label,
  hint,
  color = 'text',
  children,
  ...props
}) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={styles.row} {...props}>
      {leading}
      {icon && <Icon name={icon} size={22} color={color === 'text' ? 'soft' : color} />}
      <View style={layout.fill}>
        <Text color={color}>{label}</Text>
        {hint && (
          <Text variant="meta" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {children}
      {props.onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </Frame>
  );
}
