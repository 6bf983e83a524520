export { FormScreen } from './FormScreen';
export { ListScreen } from './ListScreen';
export { ScreenFrame } from './ScreenFrame';
export { ScrollScreen } from './ScrollScreen';
export { TabBarHeightContext } from './TabBarHeightContext';
export { useScreenContentStyle } from './useScreenContentStyle';
