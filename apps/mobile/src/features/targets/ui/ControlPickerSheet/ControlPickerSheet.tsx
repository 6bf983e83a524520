import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home, SceneAction } from '@/domain/home/types';
import { createInitialActions, groupActionsByControl } from '@/domain/scene/sceneActions';
import { useStores } from '@/store/contexts';
import { useHomeIndex } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { RoomControlList } from './RoomControlList';
import { PickerRoomList } from './PickerRoomList';

interface ControlPickerSheetProps {
  isOpen: boolean;
  home: Home;
  actions: SceneAction[];
  onChange: (actions: SceneAction[]) => void;
  onClose: () => void;
}

/** The rooms, then the controls of one room. Each has its own sheet, so that it opens at the top. */
export function ControlPickerSheet({
  isOpen,
  home,
  actions,
  onChange,
  onClose,
}: ControlPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { live } = useStores().values;
  const index = useHomeIndex();
  const [roomId, setRoomId] = useState<string | null>(null);

  const addedControls = new Set(
    groupActionsByControl(index, actions).map(({ control }) => control),
  );
  const rooms = home.rooms
    .map((room) => ({
      ...room,
      controls: (index.controlsByRoomId.get(room.id) ?? []).filter(
        (control) => createInitialActions(control, live).length > 0,
      ),
    }))
    .filter(({ controls }) => controls.length > 0);
  const openRoom = rooms.length === 1 ? rooms[0] : rooms.find(({ id }) => id === roomId);

  function closePicker(): void {
    setRoomId(null);
    onClose();
  }

  const sheetProps = {
    subtitle: t('scenes.targets.pickerHint'),
    footer: <Button label={t('common.done')} onPress={closePicker} />,
    onClose: closePicker,
  };

  return (
    <>
      <Sheet {...sheetProps} isOpen={isOpen && !openRoom} title={t('scenes.targets.add')}>
        <PickerRoomList rooms={rooms} addedControls={addedControls} onSelect={setRoomId} />
      </Sheet>
      <Sheet {...sheetProps} isOpen={isOpen && !!openRoom} title={openRoom?.name ?? ''}>
        {openRoom && (
          <RoomControlList
            room={openRoom}
            actions={actions}
            addedControls={addedControls}
            onChange={onChange}
            onBack={rooms.length > 1 ? () => setRoomId(null) : undefined}
          />
        )}
      </Sheet>
    </>
  );
}
