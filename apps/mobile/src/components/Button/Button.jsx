import { ActivityIndicator } from 'react-native';
import { colors, layout } from '../../theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './Button.styles';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tinted: 'primaryDark',
  outline: 'text',
  plain: 'primaryDark',
  quiet: 'soft',
  danger: 'onPrimary',
};

/** `variant`: primary, tinted, outline, plain, quiet or danger. */
export default function Button({
  label,
  variant = 'primary',
  icon,
  small,
  busy,
  disabled,
  style,
  ...props
}) {
  const color = disabled ? 'muted' : LABEL_COLORS[variant];
  const isFilled = variant in styles;
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        styles[variant],
        disabled && isFilled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text centered variant={small ? 'label' : 'strong'} color={color} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}
