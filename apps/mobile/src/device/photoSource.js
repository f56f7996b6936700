import { ActionSheetIOS, Alert, Platform } from 'react-native';

/** Asks in the system's own menu. Resolves to `camera`, `library`, or null when dismissed. */
export const askPhotoSource = ({ title, camera, library, cancel }) =>
  new Promise((resolve) => {
    if (Platform.OS === 'ios') {
      ActionSheetIOS.showActionSheetWithOptions(
        { title, options: [camera, library, cancel], cancelButtonIndex: 2 },
        (index) => resolve(['camera', 'library', null][index]),
      );
      return;
    }
    const buttons = [
      { text: cancel, onPress: () => resolve(null) },
      { text: camera, onPress: () => resolve('camera') },
      { text: library, onPress: () => resolve('library') },
    ];
    Alert.alert(title, undefined, buttons, { cancelable: true, onDismiss: () => resolve(null) });
  });
