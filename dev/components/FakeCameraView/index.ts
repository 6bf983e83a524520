export { FakeCameraView } from './FakeCameraView';
