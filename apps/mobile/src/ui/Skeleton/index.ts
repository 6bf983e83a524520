export { Skeleton } from './Skeleton';
export { SkeletonRows } from './SkeletonRows';
export { SkeletonTiles } from './SkeletonTiles';
