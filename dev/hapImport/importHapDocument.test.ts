import { importHapDocument } from './importHapDocument';

function importCharacteristic(fields: object) {
  const characteristics = [{ iid: 9, type: '25', format: 'bool', perms: ['pr'], ...fields }];
  const home = importHapDocument({
    accessories: [{ aid: 2, services: [{ iid: 9, type: '43', characteristics }] }],
  });
  return home.accessories[0]?.services[0]?.characteristics[0];
}

test('a service and a characteristic with the same iid get different ids', () => {
  expect(importCharacteristic({})).toMatchObject({ id: '2.c9', serviceId: '2.s9' });
});

test.each(['CE', 'ce', '000000CE', '000000ce-0000-1000-8000-0026bb765291'])(
  'the standard type %s becomes the short id',
  (type) => {
    expect(importCharacteristic({ type })?.type).toBe('CE');
  },
);

test('a vendor type becomes its upper-case UUID', () => {
  const type = '00000025-079e-48ff-8f27-9c2605a29f52';
  expect(importCharacteristic({ type })?.type).toBe(type.toUpperCase());
});

test.each([
  ['bool', 1, true],
  ['bool', '0', false],
  ['bool', undefined, null],
  ['uint8', true, 1],
  ['float', '21.5', 21.5],
  ['float', 'NaN', null],
  ['tlv8', 'AQEA', 'AQEA'],
])('the %s value %p becomes %p', (format, value, expected) => {
  expect(importCharacteristic({ format, value })?.value).toBe(expected);
});

test('missing or malformed metadata becomes null', () => {
  expect(importCharacteristic({ format: undefined, maxValue: 'high' })).toMatchObject({
    format: 'unknown',
    min: null,
    max: null,
    step: null,
    validValues: null,
  });
});

test('an unknown permission keeps its own name', () => {
  expect(importCharacteristic({ perms: ['pw', 'ev', 'tw'] })?.permissions).toEqual([
    'write',
    'notify',
    'tw',
  ]);
});

test('the name comes from the information service at any index, trimmed', () => {
  const name = { iid: 3, type: '23', format: 'string', value: 'Front lock  ' };
  const services = [
    { iid: 1, type: '45' },
    { iid: 2, type: '3E', characteristics: [name] },
  ];
  expect(importHapDocument({ accessories: [{ aid: 1, services }] }).accessories[0]?.name).toBe(
    'Front lock',
  );
});

test('accessory 1 is the bridge of the others', () => {
  const home = importHapDocument({
    accessories: [1, 6623462389072572].map((aid) => ({ aid, services: [] })),
  });
  expect(home.accessories).toMatchObject([
    { id: '1', roomId: 'imported', isBridge: true, bridgeId: null },
    { id: '6623462389072572', roomId: 'imported', isBridge: false, bridgeId: '1' },
  ]);
});

test('another kind of document is refused', () => {
  expect(() => importHapDocument({ homes: [] })).toThrow('Invalid HAP accessories document');
});
