export { SegmentedChips } from './SegmentedChips';
