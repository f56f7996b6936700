import * as Linking from 'expo-linking';

/** Opens this app's page in the system's settings, where a refused permission can be granted. */
export const openAppSettings = () => Linking.openSettings();
