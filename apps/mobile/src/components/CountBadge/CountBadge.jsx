import { View } from 'react-native';
import Text from '../Text/Text';
import styles from './CountBadge.styles';

export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
