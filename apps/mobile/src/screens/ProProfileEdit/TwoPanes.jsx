import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { layout } from '../../theme';
import styles from './ProProfileEdit.styles';

/** A scrolling list of `ChoiceCard`s. */
export function Choices({ children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={styles.choices}
    >
      {children}
    </ScrollView>
  );
}

/** `groups` (`[{id, label, count}]`) down the left, and `children(id)` of the open one beside them. */
export function TwoPanes({ groups, children }) {
  const [openId, setOpenId] = useState((groups.find(({ count }) => count > 0) ?? groups[0]).id);
  return (
    <View style={styles.panes}>
      <ScrollView
        role="tablist"
        aria-orientation="vertical"
        keyboardShouldPersistTaps="handled"
        style={styles.groups}
      >
        {groups.map(({ id, label, count }) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === openId}
            onPress={() => setOpenId(id)}
            style={[styles.group, id === openId && styles.openGroup]}
          >
            <Text
              variant="label"
              color={id === openId ? 'primaryDark' : 'soft'}
              style={layout.fill}
            >
              {label}
            </Text>
            {count > 0 && (
              <Text variant="tag" color="primaryDark">
                {count}
              </Text>
            )}
          </Touchable>
        ))}
      </ScrollView>
      <Choices key={openId}>{children(openId)}</Choices>
    </View>
  );
}
