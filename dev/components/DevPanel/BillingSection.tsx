import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';

import type { DevApp } from '../../session/launchDevApp';
import { PropertyChoice } from './PropertyChoice';

export function BillingSection({ devApp }: { devApp: DevApp }): ReactElement {
  const { billing } = devApp.fakes;

  /** The app keeps a plan until its cached expiry date, so that date must pass first. */
  function endSubscription(): void {
    const { entitlement } = billing;
    if (entitlement.status !== 'active' || entitlement.plan === 'lifetime') return;
    billing.reportUpdate({ ...entitlement, expiresAt: new Date().toISOString() });
    billing.reportUpdate({ status: 'inactive' });
  }

  return (
    <>
      <PropertyChoice
        label="Purchase"
        fake={billing}
        property="purchaseOutcome"
        values={['purchased', 'canceled', 'pending', 'notAllowed', 'unverified', 'unknown']}
      />
      <PropertyChoice
        label="Restore"
        fake={billing}
        property="restoreOutcome"
        values={['completed', 'canceled', 'unknown']}
      />
      <PropertyChoice label="Offline" fake={billing} property="isOffline" values={[false, true]} />
      <PropertyChoice
        label="Store latency in ms"
        fake={billing}
        property="latencyMs"
        values={[0, 3000]}
      />
      <Button
        label="Approve the pending purchase"
        variant="secondary"
        onPress={() => billing.approvePendingPurchase()}
      />
      <Button label="End the subscription" variant="secondary" onPress={endSubscription} />
      <Button
        label="Refund the purchase"
        variant="secondary"
        onPress={() => billing.refundPurchase()}
      />
    </>
  );
}
