import { Linking } from 'react-native';
import { Text } from '../../../components';
import { splitLinks } from './links';
import styles from './Message.styles';

export default function LinkedText({ text, ...look }) {
  return (
    <Text {...look}>
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            {...look}
            role="link"
            onPress={() => Linking.openURL(part.text)}
            style={styles.link}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
