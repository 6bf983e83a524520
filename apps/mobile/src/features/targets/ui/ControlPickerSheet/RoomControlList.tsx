import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/control/types';
import type { SceneAction } from '@/domain/home/types';
import {
  captureRoomActions,
  createInitialActions,
  groupActionsByControl,
  replaceControlActions,
} from '@/domain/scene/sceneActions';
import {
  formatControlKind,
  formatControlName,
  getControlIcon,
  getControlTone,
} from '@/features/controls';
import { useStores } from '@/store/contexts';
import { useHomeIndex } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { styles } from './ControlPickerSheet.styles';
import type { PickerRoom } from './PickerRoomList';

interface RoomControlListProps {
  room: PickerRoom;
  actions: SceneAction[];
  addedControls: ReadonlySet<Control>;
  onChange: (actions: SceneAction[]) => void;
  /** Absent when the home has no other room to return to. */
  onBack?: () => void;
}

export function RoomControlList({
  room,
  actions,
  addedControls,
  onChange,
  onBack,
}: RoomControlListProps): ReactElement {
  const { t } = useTranslation();
  const { live } = useStores().values;
  const index = useHomeIndex();

  function toggleControl(control: Control): void {
    const controlActions = addedControls.has(control) ? [] : createInitialActions(control, live);
    onChange(replaceControlActions(actions, control, controlActions));
  }

  function addRoom(): void {
    const roomTargets = groupActionsByControl(index, captureRoomActions(index, room.id, live));
    onChange(
      roomTargets.reduce(
        (result, target) => replaceControlActions(result, target.control, target.actions),
        actions,
      ),
    );
  }

  return (
    <>
      {onBack && (
        <Button
          variant="text"
          icon="chevron-left"
          label={t('scenes.targets.allRooms')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <RowGroup>
        {room.controls.map((control) => (
          <ListRow
            key={control.serviceId}
            role="checkbox"
            title={formatControlName(control, t)}
            subtitle={formatControlKind(control, t)}
            icon={getControlIcon(control)}
            iconTone={getControlTone(control)}
            isSelected={addedControls.has(control)}
            onPress={() => toggleControl(control)}
          />
        ))}
      </RowGroup>
      <Button variant="secondary" label={t('scenes.targets.addRoom')} onPress={addRoom} />
    </>
  );
}
