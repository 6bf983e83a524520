export { useAttentionCount } from './lib/useHealthIssues';
