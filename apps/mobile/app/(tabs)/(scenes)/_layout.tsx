export { SceneTabLayout as default } from '@/features/scenes';

export const unstable_settings = { anchor: 'scenes/index' };
