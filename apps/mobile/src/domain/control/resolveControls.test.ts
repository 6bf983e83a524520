import { ServiceType } from '@/domain/hap/serviceTypes';

import { buildAccessory, buildBridge, defineService } from '../../../../../dev/builders';
import { resolveControls } from './resolveControls';

const resolveServices = (...services) => resolveControls(buildAccessory('Device', services));
const getKinds = (controls) => controls.map(({ kind }) => kind);

it('gives each outlet of a power strip its own control', () => {
  const controls = resolveServices(defineService('outlet'), defineService('outlet'));
  expect(controls.map(({ serviceId }) => serviceId)).toEqual(['device.outlet', 'device.outlet2']);
});

it('puts a thermostat ahead of its display backlight', () => {
  const controls = resolveServices(defineService('lightbulb'), defineService('thermostat'));
  expect(getKinds(controls)).toEqual(['thermostat', 'light']);
});

it('treats an outlet that is displayed as a light as a light', () => {
  const outlet = defineService('outlet', {}, { associatedType: ServiceType.lightbulb });
  expect(getKinds(resolveServices(outlet))).toEqual(['light']);
});

it('gives an accessory that only senses one control', () => {
  const services = [defineService('temperatureSensor'), defineService('humiditySensor')];
  expect(getKinds(resolveServices(...services))).toEqual(['sensor']);
});

it('adds no sensor control to an accessory that has another control', () => {
  const services = [defineService('switch'), defineService('motionSensor')];
  expect(getKinds(resolveServices(...services))).toEqual(['switch']);
});

it('gives a bridge no control', () => {
  expect(resolveControls(buildBridge('Bridge'))).toEqual([]);
});

it('does not support a light that has no power characteristic', () => {
  expect(resolveServices(defineService('lightbulb', { on: undefined }))).toEqual([]);
});

it('names a lone control after its accessory', () => {
  const [control] = resolveServices(defineService('switch', {}, { name: 'SlaveID 1' }));
  expect(control.name).toBe('Device');
});

it('numbers controls that share a name and a kind', () => {
  const controls = resolveServices(defineService('valve'), defineService('valve'));
  expect(controls.map(({ nameSuffix }) => nameSuffix)).toEqual([{ ordinal: 1 }, { ordinal: 2 }]);
});
