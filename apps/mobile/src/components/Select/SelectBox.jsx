import { View } from 'react-native';
import { layout } from '../../theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import styles from './Select.styles';

/** The look of a closed picker. Whatever wraps it carries the role and the label. */
export default function SelectBox({ text, isEmpty, icon = 'chevron-down', isActive, invalid }) {
  return (
    <View aria-hidden style={[styles.box, isActive && styles.active, invalid && styles.invalid]}>
      <Text color={isEmpty ? 'muted' : 'text'} style={layout.fill}>
        {text}
      </Text>
      <Icon name={icon} size={18} color="muted" />
    </View>
  );
}
