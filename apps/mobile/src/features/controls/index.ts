export { getControlIcon, getControlTone } from './lib/controlPresentations';
export { useFormatContext, useTemperatureUnit, type FormatContext } from './lib/formatContext';
export { formatControlKind, formatControlName } from './lib/formatControl';
export { formatEditError } from './lib/formatErrors';
export { formatKelvin, formatPercent, formatTemperature } from './lib/formatQuantities';
export { formatTargets } from './lib/formatTargets';
export { getRoomIcon } from './lib/nameIcons';
export {
  formatSensorName,
  formatSensorValue,
  SENSOR_PRESENTATIONS,
} from './lib/sensorPresentations';
export { useControlWriter } from './lib/useControlWriter';
export { useTapHandlers } from './lib/useTapHandlers';
export { AccessoryRow } from './ui/AccessoryRow';
export { ControlHero, ControlSettings, TargetEditor } from './ui/ControlPanel';
export { ControlPrompts } from './ui/ControlPrompts';
export { ControlTile } from './ui/ControlTile';
export { OutcomeList, OutcomeRow } from './ui/OutcomeList';
