import { HomeError } from '@/domain/home/HomeError';
import type {
  CharacteristicValue,
  CharacteristicWrite,
  Home,
  TargetValue,
} from '@/domain/home/types';
import type { HomeAuthorization, HomeEvent, HomeGateway } from '@/platform/homeGateway/HomeGateway';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { buildLight } from '../../builders';
import * as accessoryEdits from './accessoryEdits';
import * as automationEdits from './automationEdits';
import { createHomeSnapshot } from './copyHome';
import type { GatewayMethod } from './FaultInjector';
import type { HomeDatabase } from './HomeDatabase';
import { HomeSimulator } from './HomeSimulator';
import * as sceneEdits from './sceneEdits';
import { assertPermission, assertValidWrite } from './valueRules';

/** A `HomeGateway` over in-memory homes that follows HomeKit's documented behavior. */
export class FakeHomeGateway extends HomeSimulator implements HomeGateway {
  /** Every write sent to an accessory, directly or by a scene, whether or not it succeeded. */
  readonly recordedWrites: CharacteristicWrite[] = [];
  readonly recordedCalls: { method: GatewayMethod; args: unknown[] }[] = [];

  async getAuthorization(): Promise<HomeAuthorization> {
    await this.faults.applyCallFailure('getAuthorization', false);
    return this.authorization;
  }

  async requestAuthorization(): Promise<HomeAuthorization> {
    this.recordedCalls.push({ method: 'requestAuthorization', args: [] });
    await this.faults.applyCallFailure('requestAuthorization', false);
    if (this.authorization === 'notRequested') this.setAuthorization(this.authorizationAnswer);
    return this.authorization;
  }

  async getHomes(): Promise<Home[]> {
    await this.beginCall('getHomes', []);
    return this.isHomeListEmpty ? [] : this.database.homes.map(createHomeSnapshot);
  }

  subscribe(listener: (event: HomeEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  async readCharacteristic(characteristicId: string): Promise<CharacteristicValue> {
    await this.beginCall('readCharacteristic', [characteristicId]);
    const { accessory, characteristic } = this.database.locateCharacteristic(characteristicId);
    assertPermission(characteristic, 'read');
    await this.faults.sendRequest(accessory, 'read');
    return characteristic.value;
  }

  async writeCharacteristic(characteristicId: string, value: TargetValue): Promise<void> {
    this.recordedWrites.push({ characteristicId, value });
    await this.beginCall('writeCharacteristic', [characteristicId, value]);
    await this.sendWrite(characteristicId, value);
  }

  async enableNotifications(characteristicId: string): Promise<void> {
    await this.beginCall('enableNotifications', [characteristicId]);
    const { accessory, characteristic } = this.database.locateCharacteristic(characteristicId);
    assertPermission(characteristic, 'notify');
    await this.faults.sendRequest(accessory, 'read');
    this.notifyingIds.add(characteristicId);
  }

  async identifyAccessory(accessoryId: string): Promise<void> {
    await this.beginCall('identifyAccessory', [accessoryId]);
    await this.faults.sendRequest(this.database.getAccessory(accessoryId), 'write');
  }

  async runScene(sceneId: string): Promise<void> {
    await this.beginCall('runScene', [sceneId]);
    const { actions, unsupportedActionCount } = this.database.getScene(sceneId);
    if (actions.length + unsupportedActionCount === 0) {
      throw new HomeError('emptyScene', `The scene "${sceneId}" has no actions.`);
    }
    const results = await Promise.allSettled(
      actions.map(({ characteristicId, targetValue }) => {
        this.recordedWrites.push({ characteristicId, value: targetValue });
        return this.sendWrite(characteristicId, targetValue);
      }),
    );
    if (results.some(({ status }) => status === 'rejected')) {
      throw new HomeError('sceneFailed', `An action of the scene "${sceneId}" failed.`);
    }
  }

  readonly pairAccessory = this.defineEdit('pairAccessory', (database, homeId: string) => {
    const home = database.getEditableHome(homeId);
    const outcome = this.pairingOutcome ?? [
      buildLight('New light', {}, { id: database.createId('accessory') }),
    ];
    if (typeof outcome === 'string') throw new HomeError(outcome, `Pairing failed: ${outcome}.`);
    for (const accessory of outcome) accessoryEdits.addAccessory(database, home, accessory);
    return outcome.map(({ id }) => id);
  });

  readonly renameAccessory = this.defineEdit('renameAccessory', accessoryEdits.renameAccessory);
  readonly renameService = this.defineEdit('renameService', accessoryEdits.renameService);
  readonly renameRoom = this.defineEdit('renameRoom', accessoryEdits.renameRoom);
  readonly createRoom = this.defineEdit('createRoom', accessoryEdits.createRoom);
  readonly moveAccessory = this.defineEdit('moveAccessory', accessoryEdits.moveAccessory);

  readonly createScene = this.defineEdit('createScene', sceneEdits.createScene);
  readonly renameScene = this.defineEdit('renameScene', sceneEdits.renameScene);
  readonly setSceneAction = this.defineEdit('setSceneAction', sceneEdits.setSceneAction);
  readonly removeSceneAction = this.defineEdit('removeSceneAction', sceneEdits.removeSceneAction);
  readonly deleteScene = this.defineEdit('deleteScene', sceneEdits.deleteScene);

  readonly createAutomation = this.defineEdit('createAutomation', automationEdits.createAutomation);
  readonly renameAutomation = this.defineEdit('renameAutomation', automationEdits.renameAutomation);
  readonly setAutomationSchedule = this.defineEdit(
    'setAutomationSchedule',
    automationEdits.setSchedule,
  );
  readonly addAutomationScene = this.defineEdit('addAutomationScene', automationEdits.addScene);
  readonly removeAutomationScene = this.defineEdit(
    'removeAutomationScene',
    automationEdits.removeScene,
  );
  readonly setAutomationEnabled = this.defineEdit(
    'setAutomationEnabled',
    automationEdits.setEnabled,
  );
  readonly deleteAutomation = this.defineEdit('deleteAutomation', automationEdits.deleteAutomation);

  /** Wraps a synchronous edit as a gateway method. The app's own edits emit no event. */
  private defineEdit<Args extends unknown[], Result>(
    method: GatewayMethod,
    edit: (database: HomeDatabase, ...args: Args) => Result,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      await this.beginCall(method, args, true);
      const result = edit(this.database, ...args);
      this.stateChanges.emit();
      return result;
    };
  }

  private async beginCall(method: GatewayMethod, args: unknown[], isEdit = false): Promise<void> {
    this.recordedCalls.push({ method, args });
    await this.faults.applyCallFailure(method, isEdit);
    if (this.authorization !== 'granted') {
      throw new HomeError('notPermitted', `${method} needs authorization: ${this.authorization}.`);
    }
  }

  private async sendWrite(characteristicId: string, value: TargetValue): Promise<void> {
    const location = this.database.locateCharacteristic(characteristicId);
    assertValidWrite(location.characteristic, value);
    await this.faults.sendRequest(location.accessory, 'write');
    this.applyWrite(location, value);
  }
}
