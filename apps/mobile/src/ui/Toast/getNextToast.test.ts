import { getNextToast } from './getNextToast';

const UNDO = { label: 'Undo', onPress: () => undefined };
const CURRENT = getNextToast(null, { message: 'First', tone: 'danger', action: UNDO }, 1000);

test('a later toast replaces the current one', () => {
  expect(getNextToast(CURRENT, { message: 'Second' }, 1500)).toEqual({
    message: 'Second',
    key: 2,
    shownAtMs: 1500,
  });
});

describe('a simultaneous toast', () => {
  test('adds its message as a line', () => {
    expect(getNextToast(CURRENT, { message: 'Second' }, 1010).message).toBe('First\nSecond');
  });

  test('does not repeat a message', () => {
    expect(getNextToast(CURRENT, { message: 'First' }, 1010).message).toBe('First');
  });

  test('keeps the current action', () => {
    expect(getNextToast(CURRENT, { message: 'Second' }, 1010).action).toBe(UNDO);
  });

  test('does not present a failure as a success', () => {
    expect(getNextToast(CURRENT, { message: 'Second', tone: 'success' }, 1010).tone).toBe('danger');
  });
});
