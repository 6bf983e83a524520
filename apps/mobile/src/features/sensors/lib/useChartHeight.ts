import { useWindowLayout } from '@/hooks/useWindowLayout';

export function useChartHeight(): number {
  return useWindowLayout().isWide ? 260 : 204;
}
