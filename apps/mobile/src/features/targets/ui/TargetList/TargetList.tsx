import type { ReactElement } from 'react';

import { groupBy } from '@/domain/collection/groupBy';
import type { Control } from '@/domain/control/types';
import {
  countHiddenActions,
  getResultingState,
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
  title?: string;
  footer?: string;
  onSelect?: (control: Control) => void;
  onRemove?: (control: Control) => void;
}

/** One row for each control that `actionSet` sets, with those of a room together. */
export function TargetList({
  actionSet,
  title,
  footer,
  onSelect,
  onRemove,
}: TargetListProps): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const { colors } = useAppTheme();
  const index = useHomeIndex();
  const targets = groupActionsByControl(index, actionSet.actions);
  const targetsByRoomId = groupBy(targets, ({ control }) => control.roomId);
  const hiddenActionCount = countHiddenActions(index, actionSet);

  return (
    <>
      {targets.length > 0 && (
        <RowGroup title={title} footer={footer}>
          {[...targetsByRoomId.values()].flat().map((target) => {
            const { control, actions } = target;
            const name = formatControlName(control, t);
            const state = getResultingState(target);
            const roomName = index.roomsById.get(control.roomId)?.name;
            return (
              <ListRow
                key={control.serviceId}
                title={name}
                subtitle={[roomName, formatTargets(control, actions, context)]
                  .filter(Boolean)
                  .join(' · ')}
                icon={getControlIcon(control, state)}
                iconTone={state.isActive ? getControlTone(control, state) : 'neutral'}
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
      )}
      {hiddenActionCount > 0 && (
        <NoticeBanner message={t('scenes.targets.hiddenActions', { count: hiddenActionCount })} />
      )}
    </>
  );
}
