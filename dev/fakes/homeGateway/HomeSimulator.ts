import type { HomeErrorReason } from '@/domain/home/HomeError';
import type { Accessory, Characteristic, CharacteristicValue, Home } from '@/domain/home/types';
import type { HomeAuthorization, HomeEvent } from '@/platform/homeGateway/HomeGateway';

import { Emitter } from '../Emitter';
import { addAccessory, removeAccessory } from './accessoryEdits';
import {
  FaultInjector,
  type AccessoryFault,
  type CallFailureOptions,
  type GatewayMethod,
} from './FaultInjector';
import { HomeDatabase, type CharacteristicLocation } from './HomeDatabase';
import { findTravelTarget, planPhysicalEffects, type EffectStep } from './physicalEffects';
import { replaceIds } from './replaceIds';
import { coerceValue } from './valueRules';

/**
 * The world behind `FakeHomeGateway`: accessories, faults, and changes made outside the app.
 * Tests and the dev panel call these methods. The app never does.
 */
export class HomeSimulator {
  authorization: HomeAuthorization = 'granted';
  /** The user's answer to the system prompt. */
  authorizationAnswer: 'granted' | 'denied' = 'granted';
  /** The accessories that the pairing flow adds, or why it fails. Null adds one new light. */
  pairingOutcome: Accessory[] | HomeErrorReason | null = null;
  /** Multiplies the travel time of locks, blinds and doors. */
  travelTimeScale = 1;
  readonly faults = new FaultInjector();
  readonly database: HomeDatabase;
  /** Emits after every change to `database` or `authorization`, including the app's own. */
  readonly stateChanges = new Emitter<void>();

  protected isHomeListEmpty = false;
  protected readonly events = new Emitter<HomeEvent>();
  protected readonly notifyingIds = new Set<string>();
  private readonly effectTimers = new Map<Characteristic, ReturnType<typeof setTimeout>>();

  constructor(homes: readonly Home[]) {
    this.database = new HomeDatabase(homes);
    for (const { id, reachable, bridgeId } of homes.flatMap((home) => home.accessories)) {
      const isBridgeDown = this.faults.accessoryFaults.has(bridgeId ?? id);
      if (!reachable && !isBridgeDown) this.faults.accessoryFaults.set(id, { kind: 'unreachable' });
    }
  }

  get listenerCount(): number {
    return this.events.listenerCount;
  }

  getValue(characteristicId: string): CharacteristicValue {
    return this.database.locateCharacteristic(characteristicId).characteristic.value;
  }

  /** Changes one value, as a sensor or a wall switch does. Reports an unchanged value too. */
  setValue(characteristicId: string, value: CharacteristicValue): void {
    this.reportValue(this.database.locateCharacteristic(characteristicId).characteristic, value);
  }

  /** A fault on a bridge applies to its bridged accessories. Null removes the fault. */
  setFault(accessoryId: string, fault: AccessoryFault | null): void {
    if (fault) this.faults.accessoryFaults.set(accessoryId, fault);
    else this.faults.accessoryFaults.delete(accessoryId);

    const home = this.database.getHome(this.database.getAccessory(accessoryId).homeId);
    for (const accessory of home.accessories) {
      if (![accessory.id, accessory.bridgeId].includes(accessoryId)) continue;
      const reachable = this.faults.getFault(accessory)?.kind !== 'unreachable';
      if (accessory.reachable !== reachable) this.setReachable(accessory.id, reachable);
    }
  }

  /** Changes the reported flag only, which HomeKit can get wrong in both directions. */
  setReachable(accessoryId: string, reachable: boolean): void {
    this.database.getAccessory(accessoryId).reachable = reachable;
    this.emitEvent({ type: 'reachabilityChanged', accessoryId, reachable });
  }

  failCall(method: GatewayMethod | 'anyEdit', options: CallFailureOptions = {}): void {
    this.faults.addCallFailure(method, options);
  }

  setAuthorization(authorization: HomeAuthorization): void {
    this.authorization = authorization;
    this.emitEvent({ type: 'authorizationChanged', authorization });
  }

  /** Applies a change that another app made, such as a rename or a new hub state. */
  editExternally(edit: (database: HomeDatabase) => void): void {
    edit(this.database);
    this.database.invalidateIndex();
    this.emitEvent({ type: 'structureChanged' });
  }

  updateHome(
    homeId: string,
    changes: Partial<Pick<Home, 'name' | 'hubState' | 'isAdministrator'>>,
  ): void {
    this.editExternally((database) => Object.assign(database.getHome(homeId), changes));
  }

  updateAccessory(accessoryId: string, changes: Partial<Pick<Accessory, 'name' | 'roomId'>>): void {
    this.editExternally((database) => Object.assign(database.getAccessory(accessoryId), changes));
  }

  addAccessory(homeId: string, accessory: Accessory): void {
    this.editExternally((database) => addAccessory(database, database.getHome(homeId), accessory));
  }

  removeAccessory(accessoryId: string): void {
    for (const removedId of removeAccessory(this.database, accessoryId)) {
      this.emitEvent({ type: 'accessoryRemoved', accessoryId: removedId });
    }
    this.emitEvent({ type: 'structureChanged' });
  }

  /** Makes `getHomes` report no homes without deleting any, as HomeKit sometimes does. */
  setHomeListEmpty(isEmpty: boolean): void {
    this.isHomeListEmpty = isEmpty;
    this.emitEvent({ type: 'structureChanged' });
  }

  /** Changes every id, as on a new phone. Returns the function from an old id to its new id. */
  regenerateIds(): (oldId: string) => string {
    const mapId = (oldId: string) => `new-${oldId}`;
    const faults = [...this.faults.accessoryFaults];
    this.faults.accessoryFaults.clear();
    for (const [id, fault] of faults) this.faults.accessoryFaults.set(mapId(id), fault);
    this.disableNotifications();
    this.editExternally(({ homes }) => homes.forEach((home) => replaceIds(home, mapId)));
    return mapId;
  }

  /** Drops every notification registration, as the end of the app's process does. */
  disableNotifications(): void {
    this.notifyingIds.clear();
  }

  /** Continues the travel of blinds and doors that were moving when the homes were saved. */
  resumeTravel(): void {
    for (const accessory of this.database.homes.flatMap((home) => home.accessories)) {
      for (const service of accessory.services) {
        const characteristic = findTravelTarget(service);
        if (characteristic)
          this.applyWrite({ accessory, service, characteristic }, characteristic.value);
      }
    }
  }

  /** Cancels the timers of all travel in progress. */
  stopTravel(): void {
    for (const timer of this.effectTimers.values()) clearTimeout(timer);
    this.effectTimers.clear();
  }

  /** Stores the app's own write, which is not echoed, and starts its physical effects. */
  protected applyWrite(location: CharacteristicLocation, value: CharacteristicValue): void {
    const { accessory, service, characteristic } = location;
    if (characteristic.permissions.includes('read')) characteristic.value = value;
    this.stateChanges.emit();
    const isJammed = this.faults.getFault(accessory)?.kind === 'jam';
    this.scheduleEffects(location, planPhysicalEffects(service, characteristic.type, isJammed));
  }

  private scheduleEffects(location: CharacteristicLocation, steps: EffectStep[]): void {
    clearTimeout(this.effectTimers.get(location.characteristic));
    this.effectTimers.delete(location.characteristic);
    const [step, ...laterSteps] = steps;
    if (!step) return;

    const timer = setTimeout(() => {
      this.scheduleEffects(location, laterSteps);
      for (const characteristic of location.service.characteristics) {
        const value = step.values[characteristic.type];
        if (value === undefined || value === characteristic.value) continue;
        this.reportValue(characteristic, value);
      }
    }, step.delayMs * this.travelTimeScale);
    this.effectTimers.set(location.characteristic, timer);
  }

  private reportValue(characteristic: Characteristic, reportedValue: CharacteristicValue): void {
    const value = coerceValue(characteristic.format, reportedValue);
    characteristic.value = value;
    this.stateChanges.emit();
    if (this.notifyingIds.has(characteristic.id)) {
      this.events.emit({ type: 'valueChanged', characteristicId: characteristic.id, value });
    }
  }

  private emitEvent(event: HomeEvent): void {
    this.stateChanges.emit();
    this.events.emit(event);
  }
}
