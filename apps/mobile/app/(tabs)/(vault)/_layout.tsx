export { TabStack as default } from '@/ui/TabStack';

export const unstable_settings = { anchor: 'vault/index' };
