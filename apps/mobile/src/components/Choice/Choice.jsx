import { View } from 'react-native';
import { layout } from '../../theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './Choice.styles';

const MARKS = {
  radio: ['ellipse-outline', 'checkmark-circle'],
  checkbox: ['square-outline', 'checkbox'],
};

/** A selectable card. `role` is `radio` for one of many, `checkbox` for any of many. */
export function ChoiceCard({ label, hint, leading, selected, role = 'radio', style, ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={Boolean(selected)}
      style={[styles.choice, styles.card, selected && styles.selected, style]}
      {...props}
    >
      {leading}
      <View style={layout.fill}>
        <Text
          variant={selected || hint ? 'strong' : 'body'}
          color={selected ? 'primaryDark' : 'text'}
        >
          {label}
        </Text>
        {hint && (
          <Text variant="detail" color="soft">
            {hint}
          </Text>
        )}
      </View>
      <Icon
        name={MARKS[role][selected ? 1 : 0]}
        size={22}
        color={selected ? 'primary' : 'borderStrong'}
      />
    </Touchable>
  );
}

/** A compact choice. As a `button` it only looks selected, as a filter in use does. */
export function Chip({ label, icon, trailingIcon, selected, role = 'radio', style, ...props }) {
  const color = selected ? 'primaryDark' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role in MARKS ? Boolean(selected) : undefined}
      style={[styles.choice, styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}
