import { useMe } from './useAccount';
import { useNow } from './useNow';
import { useMyProProfile } from './useProProfile';

/** Where the user stands towards a request and one of its quotes, as the domain's `whyNot` takes it. */
export function useSituation(request, quote) {
  const me = useMe();
  return {
    role: request.customerId === me.id ? 'customer' : 'pro',
    request,
    quote,
    now: useNow(),
    suspended: me.status === 'suspended',
    verification: useMyProProfile().data?.verification,
  };
}
