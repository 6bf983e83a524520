export { FakeTimePicker } from './FakeTimePicker';
