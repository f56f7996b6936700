const DEVELOPMENT_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 4000;

// The API serves the web build itself. Only Expo's dev server sits on another port.
export const API_URL = __DEV__
  ? `http://${window.location.hostname}:${DEVELOPMENT_PORT}`
  : window.location.origin;
