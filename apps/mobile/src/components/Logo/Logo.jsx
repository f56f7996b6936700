import { Image } from 'expo-image';

const ICON = require('../../../assets/icon.png');

export default function Logo({ size }) {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return <Image source={ICON} alt="" accessibilityLabel="" style={shape} />;
}
