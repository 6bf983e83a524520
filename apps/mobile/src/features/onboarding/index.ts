export { HomeAccessGate } from './ui/HomeAccessGate';
