import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSceneAutomations } from '@/domain/automation/automationRules';
import { AutomationRow } from '@/features/automations';
import { ProNotice, TargetList } from '@/features/targets';
import { useHomeIndex } from '@/store/hooks';
import { IconButton } from '@/ui/IconButton';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/Screen';

import { useVisibleScene } from '../../lib/useVisibleScene';
import { MissingSceneScreen } from '../MissingSceneScreen';
import { SceneMenu } from './SceneMenu';
import { SceneRunCard } from './SceneRunCard';

export function SceneDetailScreen({ sceneId }: { sceneId: string }): ReactElement {
  const { t } = useTranslation();
  const scene = useVisibleScene(sceneId);
  const home = useHomeIndex().homesById.get(scene?.homeId ?? '');
  if (!scene || !home) return <MissingSceneScreen />;

  const automations = getSceneAutomations(home, sceneId);

  return (
    <ScrollScreen
      variant="detail"
      title={scene.name}
      actions={
        home.isAdministrator && (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('scenes.detail.edit')}
              onPress={() =>
                router.push({ pathname: '/scenes/[sceneId]/edit', params: { sceneId } })
              }
            />
            <SceneMenu scene={scene} automations={automations} />
          </>
        )
      }
    >
      <SceneRunCard scene={scene} />
      <ProNotice actionSet={scene} message={t('scenes.needsPro')} />
      {!home.isAdministrator && <NoticeBanner message={t('scenes.readOnly')} />}
      <TargetList title={t('scenes.targets.title')} actionSet={scene} />
      {automations.length > 0 && (
        <RowGroup title={t('scenes.detail.automations')}>
          {automations.map((automation) => (
            <AutomationRow
              key={automation.id}
              automation={automation}
              onPress={() =>
                router.push({
                  pathname: '/automations/[automationId]',
                  params: { automationId: automation.id },
                })
              }
            />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
