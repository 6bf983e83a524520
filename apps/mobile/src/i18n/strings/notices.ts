export const notices = {
  saveFailed: 'Your latest change could not be saved. Check that this device has free storage.',
  loadFailed: 'Some of your saved data could not be read. Porchlight will try again.',
  recordRecovered: 'Some of your saved data could not be read, and has been set aside.',
  freeAccessoryChosen:
    '{{name}} is now your free accessory. You can change it in Settings once a week.',
  writeTimedOut: '{{name}} did not respond.',
  writeRefused: '{{name}} refused the change: {{reason}}.',
  writeSkipped: 'The change to {{name}} was not sent.',
} as const;
