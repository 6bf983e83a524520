export { HomeAccessGate } from './HomeAccessGate';
