export { CrashScreen } from './ui/CrashScreen';
export { MainTabs } from './ui/MainTabs';
export { MissingRouteScreen } from './ui/MissingRouteScreen';
export { RootStack } from './ui/RootStack';
