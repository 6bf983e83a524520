export const setup = {
  addToHome: 'Add to home',
  addAccessory: 'Add accessory',
  addAccessoryHint: 'Pair a HomeKit or Matter accessory',
  addRoom: 'Add room',
  addRoomHint: 'Move accessories into it later',
  newRoom: 'New room',
  roomName: 'Room name',
  createRoom: 'Create room',
  roomCreated: '{{name}} was added',
  administratorsOnly:
    'Only an administrator of this home can add accessories and rooms. The owner can allow this in the Home app.',
  accessoryAdded: '{{name}} was added',
  pairingFailed: 'The accessory was not added. {{cause}}',
  unnamedAccessory: 'The accessory',
  saveCode: 'Save its code',
} as const;
