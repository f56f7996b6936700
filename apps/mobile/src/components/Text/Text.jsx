import { Text as NativeText } from 'react-native';
import { colors, type, wordWrapping } from '../../theme';

/** `variant` names an entry of the theme's `type`, and `color` one of its `colors`. */
export default function Text({ variant = 'body', color = 'text', centered, style, ...props }) {
  const look = { color: colors[color], textAlign: centered ? 'center' : undefined };
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[type[variant], wordWrapping, look, style]}
      {...props}
    />
  );
}
