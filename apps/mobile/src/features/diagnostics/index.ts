export { DiagnosticsScreen } from './ui/DiagnosticsScreen';
