import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to the Dashboard when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();

  return () => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  };
}
