import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeIndex } from '@/store/hooks';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/Screen';

import { RemovedAccessoryScreen } from '../RemovedAccessoryScreen';
import { IdentifyRow } from './IdentifyRow';
import { NameRows } from './NameRows';
import { RoomRows } from './RoomRows';

export function NameAndRoomScreen({ accessoryId }: { accessoryId: string }): ReactElement {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const accessory = index.accessoriesById.get(accessoryId);
  const home = accessory && index.homesById.get(accessory.homeId);
  if (!home) return <RemovedAccessoryScreen />;

  return (
    <ScrollScreen title={t('accessory.nameAndRoom')}>
      {!home.isAdministrator && (
        <NoticeBanner
          title={t('accessory.editing.readOnlyTitle')}
          message={t('accessory.editing.readOnlyMessage', { homeName: home.name })}
        />
      )}
      <NameRows accessory={accessory} isEditable={home.isAdministrator} />
      {home.isAdministrator && (
        <RowGroup>
          <IdentifyRow accessory={accessory} />
        </RowGroup>
      )}
      <RoomRows accessory={accessory} home={home} />
    </ScrollScreen>
  );
}
