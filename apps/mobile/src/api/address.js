import Constants from 'expo-constants';

const DEVELOPMENT_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 4000;

// In development the API runs on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const API_URL =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:${DEVELOPMENT_PORT}`;
