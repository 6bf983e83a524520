import { HomeError, type HomeErrorReason } from '@/domain/home/HomeError';
import type { Accessory } from '@/domain/home/types';
import type { HomeGateway } from '@/platform/homeGateway/HomeGateway';

import { waitForDuration } from '../waitForDuration';

export type GatewayMethod = Exclude<keyof HomeGateway, 'subscribe'>;

export type AccessoryFault =
  /** Requests take `delayMs` longer. */
  | { kind: 'delay'; delayMs: number }
  /** Requests never settle and the accessory stays marked reachable, as when it is unplugged. */
  | { kind: 'hang' }
  /** The accessory is marked unreachable, and requests reject. */
  | { kind: 'unreachable' }
  /** Writes reject with `reason`, by default "busy". Reads succeed. */
  | { kind: 'refuse'; reason?: HomeErrorReason }
  /** Writes are acknowledged, then a lock jams and a door or blind is obstructed. */
  | { kind: 'jam' };

interface CallFailure {
  /** "anyEdit" matches every method that changes names, rooms, scenes or automations. */
  method: GatewayMethod | 'anyEdit';
  /** "hang" leaves the call unsettled. */
  reason: HomeErrorReason | 'hang';
  /** Which matching call fails, counted from 1 for the next one. */
  callNumber: number;
  /** Whether all later calls fail too, until `clearCallFailures`. */
  isPersistent: boolean;
}

export type CallFailureOptions = Partial<Omit<CallFailure, 'method'>>;

/** Decides how long each request of the fake takes, and whether it fails. */
export class FaultInjector {
  /** The round-trip time of every request to an accessory. */
  latencyMs = 0;
  readonly accessoryFaults = new Map<string, AccessoryFault>();
  private callFailures: CallFailure[] = [];

  addCallFailure(method: CallFailure['method'], options: CallFailureOptions): void {
    this.callFailures.push({
      method,
      reason: 'unknown',
      callNumber: 1,
      isPersistent: false,
      ...options,
    });
  }

  clearCallFailures(): void {
    this.callFailures = [];
  }

  /** An accessory without a fault of its own has the fault of its bridge. */
  getFault({ id, bridgeId }: Accessory): AccessoryFault | undefined {
    return this.accessoryFaults.get(id) ?? this.accessoryFaults.get(bridgeId ?? id);
  }

  async applyCallFailure(method: GatewayMethod, isEdit: boolean): Promise<void> {
    const matches = this.callFailures.filter(
      (failure) => failure.method === method || (isEdit && failure.method === 'anyEdit'),
    );
    for (const match of matches) match.callNumber -= 1;
    const failure = matches.find(({ callNumber }) => callNumber <= 0);
    if (!failure) return;
    this.callFailures = this.callFailures.filter(
      (other) => other !== failure || other.isPersistent,
    );
    if (failure.reason === 'hang') return waitForDuration(Infinity);
    throw new HomeError(failure.reason, `Injected failure of ${method}: ${failure.reason}.`);
  }

  /** Resolves when `accessory` accepts the request. */
  async sendRequest(accessory: Accessory, operation: 'read' | 'write'): Promise<void> {
    const fault = this.getFault(accessory);
    if (fault?.kind === 'hang') return waitForDuration(Infinity);
    await waitForDuration(this.latencyMs + (fault?.kind === 'delay' ? fault.delayMs : 0));
    if (fault?.kind === 'unreachable') {
      throw new HomeError('unreachable', `The accessory "${accessory.id}" is not reachable.`);
    }
    if (fault?.kind === 'refuse' && operation === 'write') {
      throw new HomeError(fault.reason ?? 'busy', `"${accessory.id}" refused the write.`);
    }
  }
}
