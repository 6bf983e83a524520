import { EventEmitter } from 'node:events';

import { HomeError } from '@/domain/home/HomeError';

import homePayloads from '../../../modules/porchlight-home/fixtures/homes.json';
import { createHomeKitGateway } from './createHomeKitGateway';
import type { HomeGateway } from './HomeGateway';
import type { NativeHomeModule } from './NativeHomeModule';

function createGateway(functions: Partial<NativeHomeModule>): HomeGateway {
  return createHomeKitGateway(functions as NativeHomeModule);
}

function rejectWithCode(code: string): () => Promise<never> {
  return () => Promise.reject(Object.assign(new Error('Native failure'), { code }));
}

function subscribeToEmitter() {
  const emitter = new EventEmitter();
  const listener = jest.fn();
  const unsubscribe = createGateway({
    addListener(eventName, nativeListener) {
      emitter.on(eventName, nativeListener);
      return { remove: () => emitter.off(eventName, nativeListener) };
    },
  }).subscribe(listener);
  return { emitter, listener, unsubscribe };
}

describe('calls', () => {
  it('parses the homes', async () => {
    const gateway = createGateway({ getHomes: async () => JSON.stringify(homePayloads) });
    await expect(gateway.getHomes()).resolves.toMatchObject([{ name: 'Maple House' }]);
  });

  it('coerces a read value by its format', async () => {
    const gateway = createGateway({
      readCharacteristic: async () => '{"format":"bool","number":0}',
    });
    await expect(gateway.readCharacteristic('lamp-on')).resolves.toBe(false);
  });

  it('writes a boolean as a number', async () => {
    const writeCharacteristic = jest.fn();
    await createGateway({ writeCharacteristic }).writeCharacteristic('lamp-on', true);
    expect(writeCharacteristic).toHaveBeenCalledWith('lamp-on', 1);
  });

  it('sends a boolean scene target as a number', async () => {
    const setSceneAction = jest.fn();
    const action = { characteristicId: 'lamp-on', targetValue: false };
    await createGateway({ setSceneAction }).setSceneAction('night', action);
    expect(setSceneAction).toHaveBeenCalledWith('night', 'lamp-on', 0);
  });

  it('sends Monday and Friday to HomeKit as weekdays 2 and 6', async () => {
    const createAutomation = jest.fn();
    const schedule = { time: '22:30', days: [1, 5] };
    await createGateway({ createAutomation }).createAutomation('home', 'Bedtime', schedule);
    expect(createAutomation).toHaveBeenCalledWith('home', 'Bedtime', {
      hour: 22,
      minute: 30,
      weekdays: [2, 6],
    });
  });
});

describe('errors', () => {
  it.each([
    ['ERR_HOMEKIT_4', 'unreachable'],
    ['ERR_HOMEKIT_8', 'timedOut'],
    ['ERR_HOMEKIT_17', 'notPermitted'],
    ['ERR_HOMEKIT_31', 'duplicateName'],
    ['ERR_HOMEKIT_35', 'invalidName'],
    ['ERR_HOMEKIT_80', 'foregroundRequired'],
    ['ERR_HOMEKIT_9999', 'unknown'],
    ['ERR_UNEXPECTED', 'unknown'],
  ])('maps %s to the reason %s', async (code, reason) => {
    const gateway = createGateway({ renameRoom: rejectWithCode(code) });
    await expect(gateway.renameRoom('study', 'Den')).rejects.toMatchObject({ reason });
  });

  it('rejects every call with a HomeError', async () => {
    const native = new Proxy({}, { get: () => rejectWithCode('ERR_HOMEKIT_4') });
    const { subscribe, ...calls } = createGateway(native);
    const schedule = { time: '07:00', days: [1] };

    for (const call of Object.values<(...parameters: never[]) => Promise<unknown>>(calls)) {
      const result: unknown = Reflect.apply(call, undefined, ['id', schedule, schedule]);
      await expect(result).rejects.toBeInstanceOf(HomeError);
    }
  });

  it('succeeds when notifications are already enabled', async () => {
    const gateway = createGateway({ enableNotifications: rejectWithCode('ERR_HOMEKIT_68') });
    await expect(gateway.enableNotifications('lamp-on')).resolves.toBeUndefined();
  });
});

describe('events', () => {
  it.each([
    [
      'onHomeAuthorizationChanged',
      { authorization: 'denied' },
      { type: 'authorizationChanged', authorization: 'denied' },
    ],
    ['onHomeStructureChanged', {}, { type: 'structureChanged' }],
    [
      'onCharacteristicValueChanged',
      { characteristicId: 'power', valueJson: '{"format":"float","number":"NaN"}' },
      { type: 'valueChanged', characteristicId: 'power', value: null },
    ],
    [
      'onAccessoryReachabilityChanged',
      { accessoryId: 'lamp', reachable: false },
      { type: 'reachabilityChanged', accessoryId: 'lamp', reachable: false },
    ],
    [
      'onAccessoryRemoved',
      { accessoryId: 'lamp' },
      { type: 'accessoryRemoved', accessoryId: 'lamp' },
    ],
  ])('converts %s', (eventName, nativeEvent, expectedEvent) => {
    const { emitter, listener } = subscribeToEmitter();
    emitter.emit(eventName, nativeEvent);
    expect(listener.mock.calls).toEqual([[expectedEvent]]);
  });

  it('removes every native listener on unsubscribe', () => {
    const { emitter, unsubscribe } = subscribeToEmitter();
    unsubscribe();
    expect(emitter.eventNames()).toEqual([]);
  });
});
