import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortAutomations } from '@/domain/automation/automationRules';
import { AutomationEmptyState, AutomationList } from '@/features/automations';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useSelectedHome } from '@/store/hooks';
import { useVisibleScenes } from '@/store/scenes/hooks';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';
import { ScreenFrame } from '@/ui/Screen';
import { SegmentedChips } from '@/ui/SegmentedChips';

import { SegmentContext, type Segment } from '../../lib/SegmentContext';
import { SceneEmptyState } from '../SceneEmptyState';
import { SceneGrid } from '../SceneGrid';

/** Both segments' lists: the whole tab on a phone, and the list pane of a split view. */
export function SceneListPane(): ReactElement | null {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const { segment, setSegment } = use(SegmentContext);
  const openDetail = useOpenDetail();
  const isIndexRoute = usePathname() === '/scenes';
  const params = useGlobalSearchParams<{ sceneId?: string; automationId?: string }>();
  const home = useSelectedHome();
  const scenes = useVisibleScenes(home?.id ?? '');
  if (!home) return null;

  const isScenes = segment === 'scenes';
  const firstIds = {
    sceneId: scenes[0]?.id,
    automationId: sortAutomations(home.automations)[0]?.id,
  };
  const detailIds = isIndexRoute ? firstIds : params;
  const selectedIds = isWide ? detailIds : {};
  // In a split view the detail pane has the illustrated empty state.
  const emptyCaption = (
    <AppText tone="secondary">
      {t(isScenes ? 'scenes.empty.caption' : 'automations.empty.caption')}
    </AppText>
  );

  function changeSegment(newSegment: Segment): void {
    if (!isIndexRoute) router.dismissTo('/scenes');
    setSegment(newSegment);
  }

  return (
    <ScreenFrame
      variant="root"
      title={t('scenes.title')}
      actions={
        <>
          {isScenes && scenes.length > 0 && (
            <IconButton
              icon="folder-outline"
              label={t('scenes.arrange.title')}
              onPress={() => openDetail('/scenes/arrange')}
            />
          )}
          {home.isAdministrator && (
            <IconButton
              icon="plus"
              label={t(isScenes ? 'scenes.add' : 'automations.add')}
              onPress={() => openDetail(isScenes ? '/scenes/new' : '/automations/new')}
            />
          )}
        </>
      }
      toolbar={
        <SegmentedChips
          label={t('scenes.segments.label')}
          options={[
            { value: 'scenes', label: t('scenes.segments.scenes') },
            { value: 'automations', label: t('scenes.segments.automations') },
          ]}
          value={segment}
          onChange={changeSegment}
        />
      }
    >
      {isScenes ? (
        <SceneGrid
          scenes={scenes}
          selectedSceneId={selectedIds.sceneId}
          emptyState={isWide ? emptyCaption : <SceneEmptyState home={home} />}
        />
      ) : (
        <AutomationList
          home={home}
          selectedAutomationId={selectedIds.automationId}
          emptyState={isWide ? emptyCaption : <AutomationEmptyState home={home} />}
        />
      )}
    </ScreenFrame>
  );
}
