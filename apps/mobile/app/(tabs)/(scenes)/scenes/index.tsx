export { SceneIndexScreen as default } from '@/features/scenes';
