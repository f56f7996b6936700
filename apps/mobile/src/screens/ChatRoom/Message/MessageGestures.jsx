import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, Swipeable } from 'react-native-gesture-handler';
import { Body, IconButton, ListRow, Row, Sheet } from '../../../components';
import { useToast } from '../../../hooks/useOverlays';
import { TOUCH_TARGET } from '../../../theme';
import roomStyles from '../ChatRoomScreen.styles';
import styles from './Message.styles';

// Far enough that a swipe to the right stays the system's "back".
const NEVER = 10_000;

function useActions(message, isOwn) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const text = message.body ?? message.params?.note;

  async function copy() {
    const isCopied = await setStringAsync(text);
    toast({ message: t(isCopied ? 'message.copied' : 'message.notCopied') });
  }
  const report = () =>
    navigation.navigate('Report', { targetType: 'message', targetId: message.id });

  return [
    text && { name: 'copy', icon: 'copy-outline', label: t('message.copy'), run: copy },
    !isOwn &&
      !message.hidden && {
        name: 'report',
        icon: 'flag-outline',
        color: 'danger',
        label: t('message.report'),
        run: report,
      },
  ].filter(Boolean);
}

/** A long press or a right click lists a message's actions; a swipe to the left reveals them. */
export default function MessageGestures({ message, isOwn, children }) {
  const { t } = useTranslation();
  const actions = useActions(message, isOwn);
  const hasActions = actions.length > 0;
  const swipeable = useRef(null);
  const [isListed, setIsListed] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .enabled(hasActions)
        .runOnJS(true)
        .withTestId(`long-press:${message.clientId ?? message.id}`)
        .onStart(() => setIsListed(true)),
    [hasActions, message.clientId, message.id],
  );

  function choose({ run }) {
    setIsListed(false);
    swipeable.current.close();
    run();
  }
  const propsOf = ({ icon, label, color, run }) => ({
    icon,
    label,
    color,
    onPress: () => choose({ run }),
  });

  // The space is always there to be measured. The buttons come only with a swipe.
  const renderActions = () => (
    <Row gap="xs" style={[styles.revealed, { width: (actions.length + 0.5) * TOUCH_TARGET }]}>
      {isRevealed && actions.map((action) => <IconButton key={action.name} {...propsOf(action)} />)}
    </Row>
  );

  return (
    <>
      <Swipeable
        ref={swipeable}
        enabled={hasActions}
        dragOffsetFromLeftEdge={isRevealed ? undefined : NEVER}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setIsRevealed(true)}
        onSwipeableClose={() => setIsRevealed(false)}
        childrenContainerStyle={styles.cover}
      >
        <GestureDetector gesture={longPress} touchAction="pan-y">
          <View
            accessible={message.type === 'text'}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ name }) => name === nativeEvent.actionName)?.run()
            }
            onContextMenu={() => setIsListed(hasActions)}
          >
            {children}
          </View>
        </GestureDetector>
      </Swipeable>
      {isListed && (
        <Sheet title={t('message.actions')} onClose={() => setIsListed(false)}>
          <Body contentStyle={roomStyles.menu}>
            {actions.map((action) => (
              <ListRow key={action.name} {...propsOf(action)} />
            ))}
          </Body>
        </Sheet>
      )}
    </>
  );
}
