export const undo = {
  restored: 'Back as it was',
  nothingToRestore: 'Everything has changed again since, so it was left as it is',
  failed_one: '{{count}} accessory could not be put back',
  failed_other: '{{count}} accessories could not be put back',
} as const;
