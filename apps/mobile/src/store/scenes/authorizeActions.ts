import { getAccessoryIds } from '@/domain/home/HomeIndex';
import { hasBlockedUnsupportedAction, type ActionSet } from '@/domain/scene/sceneActions';
import { convertActionsToWrites } from '@/domain/write/outcomes';
import type {
  ConfirmationSubject,
  WriteAuthorization,
} from '@/store/control/createWriteAuthorizer';
import type { CoreStores } from '@/store/createCoreStores';
import type { EditError } from '@/store/home/createHomeEditStore';

import type { TransactionResult } from './runTransaction';

/** `blocked` (the paywall is showing) and `declined` need no error message. */
export type AuthorizedEditResult<Value = void> =
  TransactionResult<Value> | { isSaved: false; reason: 'blocked' | 'declined' };

export function getReportableError(result: AuthorizedEditResult<unknown>): EditError | null {
  if (result.isSaved || result.reason === 'blocked' || result.reason === 'declined') return null;
  return result.reason;
}

export async function authorizeActions(
  { control, entitlement }: CoreStores,
  actionSet: ActionSet,
  subject: ConfirmationSubject,
): Promise<WriteAuthorization> {
  if (hasBlockedUnsupportedAction(actionSet, entitlement.record.getValue())) {
    control.showPaywall();
    return { status: 'blocked' };
  }
  return control.authorizeWrites(convertActionsToWrites(actionSet.actions), subject);
}

/** Calls `applyEdit` only if an automation is allowed to perform `actionSet`. */
export async function applyAutomationEdit<Value>(
  stores: CoreStores,
  actionSet: ActionSet,
  applyEdit: () => Promise<TransactionResult<Value>>,
): Promise<AuthorizedEditResult<Value>> {
  const authorization = await authorizeActions(stores, actionSet, { type: 'automation' });
  if (authorization.status !== 'granted') return { isSaved: false, reason: authorization.status };
  const result = await applyEdit();
  const accessoryIds = result.isSaved
    ? getAccessoryIds(stores.home.getIndex(), actionSet.actions)
    : [];
  authorization.reportOutcomes(
    accessoryIds.map((accessoryId) => ({ accessoryId, status: 'succeeded' })),
  );
  return result;
}
