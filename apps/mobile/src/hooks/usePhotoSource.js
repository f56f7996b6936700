import { useMemo } from 'react';
import { API_URL } from '../api/address';
import { bearer } from '../api/client';
import { useSession } from './useSession';

/** An expo-image source for a stored photo. It stays the same object, or the image would refetch. */
export function usePhotoSource(photoKey, size) {
  const token = useSession()?.token;
  return useMemo(() => {
    if (!photoKey || !token) return null;
    const uri = `${API_URL}/media/${photoKey}${size === 'thumb' ? '?size=thumb' : ''}`;
    return { uri, headers: { Authorization: bearer(token) } };
  }, [photoKey, size, token]);
}
