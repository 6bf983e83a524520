import type { ReactElement } from 'react';

import { groupBy } from '@/domain/collection/groupBy';
import type { Control } from '@/domain/control/types';
import {
  countHiddenActions,
  groupActionsByControl,
  type ActionSet,
} from '@/domain/scene/sceneActions';
import {
  formatControlName,
  formatTargets,
  getControlIcon,
  getControlTone,
  useFormatContext,
} from '@/features/controls';
import { useHomeIndex } from '@/store/hooks';
import { useAppTheme } from '@/theme';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { RowGroup } from '@/ui/RowGroup';

interface TargetListProps {
  actionSet: ActionSet;
  onSelect?: (control: Control) => void;
  onRemove?: (control: Control) => void;
}

/** One group for each room, as siblings for the screen to space. */
export function TargetList({ actionSet, onSelect, onRemove }: TargetListProps): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const { colors } = useAppTheme();
  const index = useHomeIndex();
  const targets = groupActionsByControl(index, actionSet.actions);
  const targetsByRoomId = groupBy(targets, ({ control }) => control.roomId);
  const hiddenActionCount = countHiddenActions(index, actionSet);

  return (
    <>
      {[...targetsByRoomId].map(([roomId, roomTargets]) => (
        <RowGroup key={roomId} title={index.roomsById.get(roomId)?.name}>
          {roomTargets.map(({ control, actions }) => {
            const name = formatControlName(control, t);
            return (
              <ListRow
                key={control.serviceId}
                title={name}
                subtitle={formatTargets(control, actions, context)}
                icon={getControlIcon(control)}
                iconTone={getControlTone(control)}
                onPress={onSelect && (() => onSelect(control))}
                accessory={
                  onRemove && (
                    <IconButton
                      icon="minus-circle-outline"
                      variant="plain"
                      color={colors.textSecondary}
                      label={t('scenes.targets.remove', { name })}
                      onPress={() => onRemove(control)}
                    />
                  )
                }
              />
            );
          })}
        </RowGroup>
      ))}
      {hiddenActionCount > 0 && (
        <NoticeBanner message={t('scenes.targets.hiddenActions', { count: hiddenActionCount })} />
      )}
    </>
  );
}
