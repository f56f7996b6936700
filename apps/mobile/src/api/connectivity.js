// The app is online while the device has a network and the server answers on it.
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { watchNetwork } from '../device/network';
import { API_URL } from './address';

const PROBE_PAUSE_MS = 3000;
const PROBE_TIMEOUT_MS = 10_000;

let hasNetwork = true;
let nextProbe;

function probe() {
  axios.get(`${API_URL}/health`, { timeout: PROBE_TIMEOUT_MS }).then(serverAnswered, () => {
    if (!isOnline()) serverSilent();
  });
}

export const isOnline = () => onlineManager.isOnline();

/** Returns the function that stops listening. */
export const onConnectivityChange = (listener) => onlineManager.subscribe(listener);

export function serverAnswered() {
  clearTimeout(nextProbe);
  onlineManager.setOnline(hasNetwork);
}

export function serverSilent() {
  clearTimeout(nextProbe);
  onlineManager.setOnline(false);
  if (hasNetwork) nextProbe = setTimeout(probe, PROBE_PAUSE_MS);
}

export function watchConnectivity() {
  // Replaces TanStack's own browser listener, which would know nothing of a silent server.
  onlineManager.setEventListener(() => {});
  watchNetwork((isConnected) => {
    hasNetwork = isConnected;
    if (!hasNetwork) serverSilent();
    else if (!isOnline()) probe();
  });
}
