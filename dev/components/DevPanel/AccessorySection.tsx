import { useState, type ReactElement } from 'react';

import { foldText } from '@/domain/name/names';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/TextField';

import type { AccessoryFault } from '../../fakes/homeGateway/FaultInjector';
import type { DevApp } from '../../session/launchDevApp';
import { Choice } from './Choice';

const VISIBLE_ACCESSORY_COUNT = 8;
const FAULTS: Record<AccessoryFault['kind'] | 'none', AccessoryFault | null> = {
  none: null,
  delay: { kind: 'delay', delayMs: 4000 },
  hang: { kind: 'hang' },
  unreachable: { kind: 'unreachable' },
  refuse: { kind: 'refuse' },
  jam: { kind: 'jam' },
};
const FAULT_NAMES = Object.keys(FAULTS) as (keyof typeof FAULTS)[];

export function AccessorySection({ devApp }: { devApp: DevApp }): ReactElement {
  const { homeGateway } = devApp.fakes;
  const listAccessories = () => homeGateway.database.homes.flatMap((home) => home.accessories);
  const [accessories, setAccessories] = useState(listAccessories);
  const [query, setQuery] = useState('');
  const matches = accessories.filter(({ name }) => foldText(name).includes(foldText(query)));

  function removeAccessory(accessoryId: string): void {
    homeGateway.removeAccessory(accessoryId);
    setAccessories(listAccessories());
  }

  return (
    <>
      <TextField
        label="Accessory name"
        hint={`Showing ${Math.min(matches.length, VISIBLE_ACCESSORY_COUNT)} of ${matches.length}`}
        value={query}
        onChangeText={setQuery}
      />
      {matches.slice(0, VISIBLE_ACCESSORY_COUNT).map((accessory) => (
        <Card key={accessory.id}>
          <Choice
            label={accessory.name}
            values={FAULT_NAMES}
            initialValue={homeGateway.faults.getFault(accessory)?.kind ?? 'none'}
            onChange={(faultName) => homeGateway.setFault(accessory.id, FAULTS[faultName])}
          />
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${accessory.name}`}
            variant="text"
            onPress={() => removeAccessory(accessory.id)}
          />
        </Card>
      ))}
    </>
  );
}
