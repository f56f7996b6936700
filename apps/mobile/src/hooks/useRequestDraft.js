import { useNavigation } from '@react-navigation/native';

/** Returns `postAgain(request)`, which opens the form filled in from a closed request. */
export function usePostAgain() {
  const navigation = useNavigation();
  return (request) => navigation.navigate('NewRequest', { repeat: request.id });
}
