import { useNavigation, useRouter } from 'expo-router';

/** Returns `openResult(scanId)`, which replaces this screen with Result, unless the user has left it. */
export function useOpenResult() {
  const navigation = useNavigation();
  const router = useRouter();

  return function openResult(scanId) {
    if (navigation.isFocused()) {
      router.replace(`/result/${scanId}`);
    }
  };
}
