import { useNavigation, useRouter } from 'expo-router';

/** Leaves this screen once, also on a double tap and when a link opened it directly. */
export function useGoBack() {
  const navigation = useNavigation();
  const router = useRouter();

  return function goBack() {
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace('/');
    }
  };
}
