// Stands in for expo-secure-store, and refuses what it refuses.
export const keychain = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
  return key;
}

export const getItemAsync = async (key) => keychain.get(checked(key)) ?? null;

export async function setItemAsync(key, value) {
  if (typeof value !== 'string') throw new Error('SecureStore values must be strings');
  keychain.set(checked(key), value);
}

export const deleteItemAsync = async (key) => void keychain.delete(checked(key));
