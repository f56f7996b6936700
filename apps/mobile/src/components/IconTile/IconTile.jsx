import { View } from 'react-native';
import Icon from '../Icon/Icon';
import styles from './IconTile.styles';

export default function IconTile({ icon, size = 44 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={size / 2} color="primary" />
    </View>
  );
}
