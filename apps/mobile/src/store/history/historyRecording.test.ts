import { HOUR_MS, MINUTE_MS, SAMPLING_INTERVAL_MS, SECOND_MS } from '@/domain/history/durations';

import { buildHome, buildSensor, buildThermostat } from '../../../../../dev/builders';
import { createFakeStoreDependencies } from '../../../../../dev/fakes/createFakeStoreDependencies';
import {
  createThermometerFakes,
  readLineValues,
  readSensorHistory,
  THERMOMETER_ID,
} from '../../../../../tests/support/sensorHistory';
import { startAppStores, startStoresOn } from '../../../../../tests/support/startAppStores';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('samples at launch and every 15 minutes', async () => {
  const app = await startStoresOn(createThermometerFakes());

  await jest.advanceTimersByTimeAsync(2 * SAMPLING_INTERVAL_MS);

  expect(await readLineValues(app)).toEqual([[20, 20, 20]]);
});

test('records a notification', async () => {
  const app = await startStoresOn(createThermometerFakes());

  app.fakes.homeGateway.setValue(THERMOMETER_ID, 21.5);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(await readLineValues(app)).toEqual([[20, 21.5]]);
});

test('samples on a return to the foreground, and not in the background', async () => {
  const app = await startStoresOn(createThermometerFakes());

  app.fakes.appLifecycle.moveToBackground();
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  app.fakes.appLifecycle.moveToForeground();
  await jest.advanceTimersByTimeAsync(SAMPLING_INTERVAL_MS);

  expect(await readLineValues(app)).toEqual([[20], [20, 20]]);
});

test('failed reads leave a gap instead of the cached value', async () => {
  const app = await startStoresOn(createThermometerFakes());
  await jest.advanceTimersByTimeAsync(SAMPLING_INTERVAL_MS);

  app.fakes.homeGateway.setFault('thermometer', { kind: 'unreachable' });
  await jest.advanceTimersByTimeAsync(11 * HOUR_MS + 44 * MINUTE_MS);
  app.fakes.homeGateway.setFault('thermometer', null);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await readLineValues(app)).toEqual([[20, 20], [20]]);
});

test.each([null, NaN])('does not record the value %s', async (value) => {
  const app = await startStoresOn(createThermometerFakes());

  app.fakes.homeGateway.setValue(THERMOMETER_ID, value);
  await jest.advanceTimersByTimeAsync(SAMPLING_INTERVAL_MS);

  expect(await readLineValues(app)).toEqual([[20]]);
});

test('does not record unknown air quality', async () => {
  const app = await startAppStores([buildSensor('Air', 'airQualitySensor', { airQuality: 0 })]);

  expect(await readSensorHistory(app, 'air.airQualitySensor.airQuality')).toBeNull();
});

test('does not record a value that repeats within five minutes', async () => {
  const app = await startStoresOn(createThermometerFakes());

  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);
  await app.stores.reader.refreshAccessory('thermometer');

  expect(await readLineValues(app)).toEqual([[20]]);
});

test('records motion as events', async () => {
  const characteristicId = 'hall.motionSensor.motionDetected';
  const app = await startAppStores([buildSensor('Hall', 'motionSensor')]);

  for (const isDetected of [true, false, true]) {
    app.fakes.homeGateway.setValue(characteristicId, isDetected);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }

  expect(await readSensorHistory(app, characteristicId)).toMatchObject({ eventCount: 2 });
});

test('records a reading inside a thermostat', async () => {
  const app = await startAppStores([buildThermostat('Heating', { currentRelativeHumidity: 44 })]);

  expect(await readLineValues(app, 'heating.thermostat.currentRelativeHumidity')).toEqual([[44]]);
});

test('samples a home that is not selected', async () => {
  const sensor = buildSensor('Shed', 'temperatureSensor', { currentTemperature: 6 });
  const homes = [
    buildHome({ name: 'House' }),
    buildHome({ name: 'Cottage', isPrimary: false, rooms: { Garden: [sensor] } }),
  ];
  const app = await startStoresOn(createFakeStoreDependencies({ homes }));

  await jest.advanceTimersByTimeAsync(SAMPLING_INTERVAL_MS);

  expect(await readLineValues(app, 'shed.temperatureSensor.currentTemperature')).toEqual([[6, 6]]);
});

test('two sensors that differ only in their ids have separate histories', async () => {
  const buildTwin = (id: string, currentTemperature: number) => {
    const sensor = buildSensor(id, 'temperatureSensor', { currentTemperature });
    const services = sensor.services.map((service) => ({ ...service, name: 'Sensor' }));
    return { ...sensor, name: 'Sensor', services };
  };
  const app = await startAppStores([buildTwin('first', 5), buildTwin('second', 25)]);

  await jest.advanceTimersByTimeAsync(SAMPLING_INTERVAL_MS + MINUTE_MS);

  expect(await readLineValues(app, 'first.temperatureSensor.currentTemperature')).toEqual([[5, 5]]);
  expect(await readLineValues(app, 'second.temperatureSensor.currentTemperature')).toEqual([
    [25, 25],
  ]);
});
