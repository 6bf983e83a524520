export { useAttentionCount } from './lib/useHealthIssues';
export { HealthScreen } from './ui/HealthScreen';
