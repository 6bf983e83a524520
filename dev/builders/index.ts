export * from './buildAccessory';
export * from './buildHome';
export { defineService } from './defineService';
