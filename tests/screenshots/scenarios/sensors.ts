import type { Page } from 'playwright-core';

import type { Scenario } from '../Scenario';

const TEMPERATURE_PATH = '/history/living-room-sensor.temperatureSensor.currentTemperature';
const MOTION_PATH = '/history/living-room-sensor.motionSensor.motionDetected';

function selectChip(name: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole('radio', { name }).click();
}

export const scenarios: Scenario[] = [
  { name: 'sensors', path: '/sensors' },
  { name: 'sensors-empty', fixture: 'empty-home', path: '/sensors' },
  { name: 'sensors-long-names', fixture: 'long-names', path: '/sensors' },
  {
    name: 'chart-day',
    path: '/sensors',
    steps: (page) => page.getByRole('button', { name: /^Temperature, Living Room/ }).click(),
  },
  { name: 'chart-week', path: TEMPERATURE_PATH, steps: selectChip('7 d') },
  {
    name: 'chart-month',
    path: '/history/air-monitor.airQualitySensor.vocDensity',
    steps: selectChip('30 d'),
  },
  { name: 'chart-motion', path: MOTION_PATH },
  { name: 'chart-motion-week', path: MOTION_PATH, steps: selectChip('7 d') },
  { name: 'chart-air-quality', path: '/history/air-monitor.airQualitySensor.airQuality' },
  { name: 'chart-new-sensor', path: '/history/leak-sensor.temperatureSensor.currentTemperature' },
  { name: 'chart-long-names', fixture: 'long-names', path: TEMPERATURE_PATH },
  {
    name: 'chart-no-readings',
    path: '/sensors',
    steps: async (page) => {
      await page.evaluate(() => {
        fakes.homeGateway.setFault('smoke-alarm', { kind: 'unreachable' });
        fakes.homeGateway.updateAccessory('smoke-alarm', { name: 'New alarm' });
        fakes.homeGateway.regenerateIds();
      });
      await page.getByRole('button', { name: /^Temperature, New alarm/ }).click();
    },
  },
  {
    name: 'chart-load-failure',
    path: TEMPERATURE_PATH,
    steps: async (page) => {
      await page.evaluate(() => {
        fakes.keyValueStorage.multiGet = () => Promise.reject(new Error('Injected read failure'));
      });
      await selectChip('7 d')(page);
    },
  },
  {
    name: 'chart-loading',
    path: TEMPERATURE_PATH,
    steps: async (page) => {
      await page.evaluate(() => {
        fakes.keyValueStorage.multiGet = () => new Promise(() => undefined);
      });
      await selectChip('7 d')(page);
    },
  },
  { name: 'retention-confirmation', path: '/settings', steps: selectChip('7 days') },
  { name: 'sensors-alarms', fixture: 'unhealthy', path: '/sensors' },
  { name: 'chart-missing-sensor', path: '/history/removed' },
];
