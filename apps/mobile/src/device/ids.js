import { getRandomValues } from 'expo-crypto';

/** An unguessable id. `randomUUID` is missing from pages served over plain HTTP on a local network. */
export const newId = () =>
  Array.from(getRandomValues(new Uint32Array(4)), (part) => part.toString(36)).join('-');
