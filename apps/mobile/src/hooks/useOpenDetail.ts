import { useRouter, type Href } from 'expo-router';

import { useWindowLayout } from './useWindowLayout';

/**
 * Returns a function that opens a list item. In a split view it replaces the current detail, so
 * that selecting one item after another does not grow the stack.
 */
export function useOpenDetail(): (href: Href) => void {
  const router = useRouter();
  const { isWide } = useWindowLayout();

  return (href) => {
    if (isWide && router.canDismiss()) {
      router.replace(href);
    } else {
      router.push(href);
    }
  };
}
