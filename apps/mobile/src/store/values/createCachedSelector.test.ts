import { buildBlind, buildLight } from '../../../../../dev/builders';
import { startAppStores } from '../../../../../tests/support/startAppStores';
import { createCachedSelector } from './createCachedSelector';

const POWER = 'lamp.lightbulb.on';
const BRIGHTNESS = 'lamp.lightbulb.brightness';

let gateway, values;

/** Creates the selector and calls it once, as a first render does. */
function mountSelector(select) {
  const getSelection = createCachedSelector(values, select);
  getSelection();
  return getSelection;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const app = await startAppStores([buildLight('Lamp', { brightness: 10 }), buildBlind('Blind')]);
  gateway = app.fakes.homeGateway;
  values = app.stores.values;
});

it('does not run again for a characteristic that it did not read', () => {
  const select = jest.fn((live) => live.getValue(POWER));
  const getSelection = mountSelector(select);
  gateway.setValue(BRIGHTNESS, 50);
  getSelection();
  expect(select).toHaveBeenCalledTimes(1);
});

it('sees a change that an unrelated change followed', () => {
  const getSelection = mountSelector((live) => live.getValue(POWER));
  gateway.setValue(POWER, true);
  gateway.setValue(BRIGHTNESS, 50);
  expect(getSelection()).toBe(true);
});

it('follows a characteristic that it reads only in some states', () => {
  const getSelection = mountSelector((live) => live.getValue(POWER) && live.getValue(BRIGHTNESS));
  gateway.setValue(POWER, true);
  getSelection();
  gateway.setValue(BRIGHTNESS, 50);
  expect(getSelection()).toBe(50);
});

it('sees a recovery that an unread characteristic caused', () => {
  gateway.setReachable('lamp', false);
  const getSelection = mountSelector((live) => live.isResponding('lamp'));
  gateway.setValue(BRIGHTNESS, 50);
  expect(getSelection()).toBe(true);
});

it('sees travel that an unread characteristic started', () => {
  const getSelection = mountSelector((live) => live.isMoving('blind.windowCovering'));
  gateway.setValue('blind.windowCovering.targetPosition', 80);
  expect(getSelection()).toBe(true);
});
