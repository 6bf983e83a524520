export const accessory = {} as const;
