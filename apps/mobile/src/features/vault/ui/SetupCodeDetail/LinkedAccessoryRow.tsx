import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLinkedAccessory, type SetupCodeSummary } from '@/domain/setupCode/setupCodes';
import { useHomeIndex } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';

import { getAccessoryBadge } from '../../lib/presentation';

interface LinkedAccessoryRowProps {
  summary: SetupCodeSummary;
  /** Called when the row is pressed and there is no accessory to open. */
  onLink: () => void;
}

export function LinkedAccessoryRow({ summary, onLink }: LinkedAccessoryRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const index = useHomeIndex();
  const accessory = getLinkedAccessory(index, summary);

  if (!summary.accessory) {
    return (
      <ListRow
        icon="link-variant"
        title={t('vault.detail.linkAccessory')}
        subtitle={t('vault.detail.linkAccessoryHint')}
        onPress={onLink}
      />
    );
  }

  const { accessoryName, roomName } = summary.accessory;
  if (!accessory) {
    return (
      <ListRow
        icon="link-variant-off"
        title={accessoryName}
        subtitle={t('vault.detail.missingAccessory', { room: roomName })}
        onPress={onLink}
      />
    );
  }

  const serviceId = index.controlsByAccessoryId.get(accessory.id)?.[0]?.serviceId;
  const href: Href = serviceId
    ? { pathname: '/accessory/[serviceId]', params: { serviceId } }
    : { pathname: '/diagnostics/[accessoryId]', params: { accessoryId: accessory.id } };
  return (
    <ListRow
      {...getAccessoryBadge(index, accessory)}
      title={accessory.name}
      subtitle={t('vault.detail.linkedAccessory', { room: roomName })}
      onPress={() => router.push(href)}
    />
  );
}
