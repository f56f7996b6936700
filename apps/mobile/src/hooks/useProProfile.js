import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { patchMe } from '../services/account.service';
import { fetchMyProProfile, fetchPro, putMyProProfile } from '../services/pros.service';
import { keys } from './keys';
import { useMe } from './useAccount';

export const useProProfile = (userId) =>
  useQuery({ queryKey: keys.pro(userId), queryFn: () => fetchPro(userId) });

/** A query whose `data` is the user's own pro profile, or null before they have set one up. */
export function useMyProProfile() {
  const isPro = useMe().modes.includes('pro');
  return useQuery({
    queryKey: keys.myProProfile(),
    queryFn: fetchMyProProfile,
    enabled: isPro,
    placeholderData: isPro ? undefined : null,
    // The server says when it changes, so every card that reads it need not ask again.
    staleTime: Infinity,
  });
}

/** Returns `save({photoKey, ...profile})`. The first save also puts the account in pro mode. */
export function useSaveProProfile() {
  const queryClient = useQueryClient();
  const { modes, lastMode } = useMe();
  return useMutation({
    async mutationFn({ photoKey, ...fields }) {
      const profile = await putMyProProfile(fields);
      const me = await patchMe({ photoKey, lastMode: modes.includes('pro') ? lastMode : 'pro' });
      return { me, profile: { ...profile, photoKey } };
    },
    onSuccess({ me, profile }) {
      queryClient.setQueryData(keys.myProProfile(), profile);
      queryClient.setQueryData(keys.pro(me.id), profile);
      queryClient.setQueryData(keys.me(), me);
      queryClient.resetQueries({ queryKey: keys.feed() });
    },
  }).mutateAsync;
}
