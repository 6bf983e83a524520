import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { Accessory, Characteristic } from '@/domain/home/types';

import { buildHome, buildLight } from '../../dev/builders';
import { advanceTime, renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const VENDOR_ID = 'lamp.lightbulb.vendor';
const VENDOR_TYPE = '00000001-0000-1777-8000-775D67EC4377';

/** A lamp whose light service has one vendor characteristic, named "Power". */
function buildLamp(overrides: Partial<Characteristic> = {}): Accessory {
  const lamp = buildLight('Lamp', { brightness: 70 }, { firmware: '9.5.0beta', model: '' });
  const vendorCharacteristic: Characteristic = {
    id: VENDOR_ID,
    serviceId: 'lamp.lightbulb',
    type: VENDOR_TYPE,
    description: 'Power',
    value: 12,
    format: 'float',
    min: null,
    max: null,
    step: null,
    validValues: null,
    unit: 'W',
    permissions: ['read', 'notify'],
    ...overrides,
  };
  lamp.services[0]?.characteristics.push(vendorCharacteristic);
  return lamp;
}

async function renderDiagnostics(accessory: Accessory, options: RenderAppOptions = {}) {
  const app = await renderApp({
    homes: [buildHome({ rooms: { Study: [accessory] } })],
    url: `/diagnostics/${accessory.id}`,
    ...options,
  });
  await advanceTime(100);
  return app;
}

async function copyReport(accessory: Accessory): Promise<string | undefined> {
  await renderDiagnostics(accessory);
  await pressButton('Copy as text');
  return jest.mocked(setStringAsync).mock.lastCall?.[0];
}

test.each(['Firmware, 9.5.0beta', 'Model, Not reported', 'Standard, HomeKit'])(
  'shows "%s"',
  async (label) => {
    await renderDiagnostics(buildLamp());

    expect(screen.getByLabelText(label)).toBeVisible();
  },
);

test('shows the name, value, type, format, range and permissions of a characteristic', async () => {
  await renderDiagnostics(buildLamp());

  expect(
    screen.getByLabelText(
      /^Brightness, 70%, Type 8 · \w+ · 0 to 100 · step 1, read, write, notify$/,
    ),
  ).toBeVisible();
});

test('shows non-finite metadata and values as unknown', async () => {
  await renderDiagnostics(buildLamp({ value: NaN, min: 0, max: Infinity, step: 0 }));

  expect(screen.getByLabelText(/^Power, Unknown, Type \S+ · float · from 0, read/)).toBeVisible();
});

test('truncates a long binary value', async () => {
  await renderDiagnostics(buildLamp({ format: 'data', value: 'A'.repeat(5_000) }));

  expect(screen.getByText(`${'A'.repeat(24)}…`)).toBeVisible();
});

test('keeps a vendor value live', async () => {
  const { fakes } = await renderDiagnostics(buildLamp());

  await act(async () => fakes.homeGateway.setValue(VENDOR_ID, 15));

  expect(screen.getByText('15 W')).toBeVisible();
});

test('Refresh reads a value that sends no notifications', async () => {
  const { fakes } = await renderDiagnostics(buildLamp({ permissions: ['read'] }));
  fakes.homeGateway.setValue(VENDOR_ID, 15);

  await pressButton('Refresh');

  expect(screen.getByText('15 W')).toBeVisible();
});

test('never reads a write-only characteristic', async () => {
  const { fakes } = await renderDiagnostics(buildLamp({ permissions: ['write'] }));

  expect(fakes.homeGateway.recordedCalls.flatMap(({ args }) => args)).not.toContain(VENDOR_ID);
});

test('counts the values that could not be read', async () => {
  const { fakes } = await renderDiagnostics(buildLamp());
  fakes.homeGateway.failCall('readCharacteristic', { reason: 'notPermitted' });

  await pressButton('Refresh');

  expect(screen.getByText('1 value could not be read.')).toBeVisible();
});

test('reports no response after one timeout', async () => {
  const { fakes } = await renderDiagnostics(buildLamp());
  fakes.homeGateway.setFault('lamp', { kind: 'hang' });

  await pressButton('Refresh');
  await advanceTime(10_000);

  expect(screen.getByLabelText('Reachability, No response')).toBeVisible();
});

test('opens on the free tier for an accessory that cannot be controlled', async () => {
  await renderApp({ fixture: 'free-tier-chosen', url: '/diagnostics/thermostat' });

  expect(screen.getByRole('button', { name: 'Copy as text' })).toBeEnabled();
});

test('explains an accessory that is removed while it is shown', async () => {
  const { fakes } = await renderDiagnostics(buildLamp());

  await act(async () => fakes.homeGateway.removeAccessory('lamp'));
  await advanceTime();

  expect(screen.getByText('This accessory is not in your home')).toBeVisible();
});

describe('the copied text', () => {
  test('has each value with its complete type id', async () => {
    expect(await copyReport(buildLamp())).toContain(`Power: 12 W\n    Type ${VENDOR_TYPE}`);
  });

  test('omits a setup code in a name', async () => {
    expect(await copyReport({ ...buildLamp(), name: 'Lamp 031-45-154' })).not.toContain('45-154');
  });

  test('omits a setup code in a value', async () => {
    const report = await copyReport(buildLamp({ format: 'string', value: 'X-HM://0023ISYWY1A2B' }));

    expect(report).toContain('Power: [hidden]');
  });

  test('gives only the length of binary data', async () => {
    const report = await copyReport(buildLamp({ format: 'tlv8', value: 'MDMxNDUxNTQ=' }));

    expect(report).toContain('Power: Binary data, 12 characters');
  });
});
