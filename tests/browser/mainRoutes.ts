/** Routes of the default fixture that together use every library and every kind of screen. */
export const MAIN_ROUTES = [
  '/',
  '/rooms',
  '/rooms/living-room',
  '/accessory/reading-lamp.lightbulb',
  '/accessory/thermostat.thermostat',
  '/diagnostics/reading-lamp',
  '/scenes',
  '/sensors',
  '/history/living-room-sensor.temperatureSensor.currentTemperature',
  '/vault',
  '/settings',
  '/paywall',
  '/search',
  '/health',
];
