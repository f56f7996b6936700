import * as Linking from 'expo-linking';

/** The link that opened the app, or that arrived while nobody was signed in. */
export const pendingLink = () => Linking.getLinkingURL();

/** Keeps the next account from landing where the last one was sent. */
export const forgetLink = () => Linking.clearInitialURL();
