/** Values of the enumerated HAP characteristics. A target shares its current state's values. */

export const LockState = { unsecured: 0, secured: 1, jammed: 2, unknown: 3 } as const;

export const DoorState = { open: 0, closed: 1, opening: 2, closing: 3, stopped: 4 } as const;

export const SecurityState = { home: 0, away: 1, night: 2, disarmed: 3, triggered: 4 } as const;

export const ThermostatMode = { off: 0, heat: 1, cool: 2, auto: 3 } as const;

export const HeaterCoolerMode = { auto: 0, heat: 1, cool: 2 } as const;

export const HeaterCoolerState = { inactive: 0, idle: 1, heating: 2, cooling: 3 } as const;

export const HumidifierMode = { auto: 0, humidify: 1, dehumidify: 2 } as const;

export const FanMode = { manual: 0, auto: 1 } as const;

export const ChargingState = { notCharging: 0, charging: 1, notChargeable: 2 } as const;
