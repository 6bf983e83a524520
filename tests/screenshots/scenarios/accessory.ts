import type { Scenario } from '../Scenario';

const ALL_KINDS_SERVICE_IDS = {
  'colour-light': 'colour-bulb.lightbulb',
  'unknown-light': 'silent-bulb.lightbulb',
  outlet: 'plug.outlet',
  'auto-thermostat': 'auto-thermostat.thermostat',
  'heater-cooler': 'air-conditioner.heaterCooler',
  fan: 'tower-fan.fanV2',
  'fan-with-light': 'ceiling-fan.fan',
  'air-purifier': 'air-purifier.airPurifier',
  humidifier: 'humidifier.humidifierDehumidifier',
  'garage-door': 'garage-door.garageDoorOpener',
  blind: 'blind.windowCovering',
  door: 'patio-door.door',
  'security-system': 'alarm.securitySystem',
  valve: 'sprinkler.valve',
};

const LOCK_PATH = '/accessory/front-door.lockMechanism';
const THERMOSTAT_PATH = '/accessory/thermostat.thermostat';

export const scenarios: Scenario[] = [
  ...Object.entries(ALL_KINDS_SERVICE_IDS).map(([name, serviceId]): Scenario => ({
    name: `accessory-${name}`,
    fixture: 'all-kinds',
    path: `/accessory/${serviceId}`,
  })),
  { name: 'accessory-thermostat', path: THERMOSTAT_PATH },
  {
    name: 'accessory-thermostat-off',
    path: THERMOSTAT_PATH,
    steps: (page) => page.getByRole('radio', { name: 'Off' }).click(),
  },
  { name: 'accessory-sensor', path: '/accessory/air-monitor.airQualitySensor' },
  { name: 'accessory-lock', path: LOCK_PATH },
  {
    name: 'accessory-lock-confirmation',
    path: LOCK_PATH,
    steps: (page) => page.getByRole('button', { name: 'Unlock', exact: true }).click(),
  },
  {
    name: 'accessory-lock-jammed',
    path: LOCK_PATH,
    steps: (page) =>
      page.evaluate(() =>
        fakes.homeGateway.setValue('front-door.lockMechanism.lockCurrentState', 2),
      ),
  },
  { name: 'accessory-no-response', path: '/accessory/coffee-maker.outlet' },
  {
    name: 'accessory-refused',
    path: '/accessory/pendant.lightbulb',
    steps: async (page) => {
      await page.evaluate(() =>
        fakes.homeGateway.setFault('pendant', { kind: 'refuse', reason: 'busy' }),
      );
      await page.getByRole('switch', { name: 'Power' }).click();
      await page.getByText('refused the change').waitFor();
    },
  },
  { name: 'accessory-free-tier', fixture: 'free-tier-chosen', path: THERMOSTAT_PATH },
  { name: 'accessory-long-names', fixture: 'long-names', path: '/accessory/power-strip.outlet' },
  { name: 'accessory-removed', path: '/accessory/missing' },
  {
    name: 'target-editor-light',
    path: '/scenes/evening/edit',
    steps: (page) => page.getByRole('button', { name: /^Reading lamp,/ }).click(),
  },
  {
    name: 'target-editor-thermostat',
    path: '/scenes/morning/edit',
    steps: async (page) => {
      await page.getByRole('button', { name: /^Thermostat,/ }).click();
      await page.getByRole('radio', { name: 'Auto', exact: true }).click();
    },
  },
  { name: 'name-and-room', path: '/name-and-room/power-strip' },
  { name: 'name-and-room-member', fixture: 'member', path: '/name-and-room/pendant' },
  {
    name: 'name-and-room-error',
    path: '/name-and-room/pendant',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Pendant, Name' }).click();
      await page.getByRole('textbox', { name: 'Name' }).fill('Kitchen');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('already has this name').waitFor();
    },
  },
];
