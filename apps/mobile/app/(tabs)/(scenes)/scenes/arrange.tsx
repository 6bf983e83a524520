export { SceneArrangeScreen as default } from '@/features/scenes';
