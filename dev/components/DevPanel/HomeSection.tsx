import type { ReactElement } from 'react';

import type { Home } from '@/domain/home/types';
import { Button } from '@/ui/Button';

import type { DevApp } from '../../session/launchDevApp';
import { Choice } from './Choice';
import { PropertyChoice } from './PropertyChoice';

export function HomeSection({ devApp }: { devApp: DevApp }): ReactElement {
  const { homeGateway } = devApp.fakes;
  const [firstHome] = homeGateway.database.homes;
  const { pairingOutcome } = homeGateway;

  function updateEveryHome(changes: Partial<Pick<Home, 'hubState' | 'isAdministrator'>>): void {
    for (const { id } of homeGateway.database.homes) homeGateway.updateHome(id, changes);
  }

  return (
    <>
      <Choice
        label="Authorization"
        values={['granted', 'denied', 'notRequested']}
        initialValue={homeGateway.authorization}
        onChange={(authorization) => homeGateway.setAuthorization(authorization)}
      />
      <PropertyChoice
        label="Answer to the prompt"
        fake={homeGateway}
        property="authorizationAnswer"
        values={['granted', 'denied']}
      />
      <PropertyChoice
        label="Accessory latency in ms"
        fake={homeGateway.faults}
        property="latencyMs"
        values={[0, 40, 400, 2000]}
      />
      <Choice
        label="Home hub"
        values={['connected', 'disconnected', 'notAvailable']}
        initialValue={firstHome?.hubState ?? null}
        onChange={(hubState) => updateEveryHome({ hubState })}
      />
      <Choice
        label="Administrator"
        values={[true, false]}
        initialValue={firstHome?.isAdministrator ?? null}
        onChange={(isAdministrator) => updateEveryHome({ isAdministrator })}
      />
      <Choice
        label="Pairing"
        values={['succeeds', 'canceled', 'unknown']}
        initialValue={typeof pairingOutcome === 'string' ? pairingOutcome : 'succeeds'}
        onChange={(outcome) =>
          Object.assign(homeGateway, { pairingOutcome: outcome === 'succeeds' ? null : outcome })
        }
      />
      <Button
        label="Change every id"
        variant="secondary"
        onPress={() => homeGateway.regenerateIds()}
      />
      <Button
        label="Stop failing calls"
        variant="secondary"
        onPress={() => homeGateway.faults.clearCallFailures()}
      />
    </>
  );
}
