import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Automation } from '@/domain/home/types';
import type { VisibleScene } from '@/domain/scene/sceneSections';
import { AutomationRow } from '@/features/automations';
import { formatEditError } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { ActionMenuSheet } from '@/ui/ActionMenuSheet';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconButton } from '@/ui/IconButton';
import { RowGroup } from '@/ui/RowGroup';
import { useToast } from '@/ui/Toast';

import { FolderSheet } from '../FolderSheet';

interface SceneMenuProps {
  scene: VisibleScene;
  /** The automations that run the scene. */
  automations: Automation[];
}

export function SceneMenu({ scene, automations }: SceneMenuProps): ReactElement {
  const { t } = useTranslation();
  const { scenes } = useStores();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'folder' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id: sceneId, name } = scene;
  const isBuiltIn = scene.origin === 'builtIn';

  async function deleteScene(): Promise<void> {
    closeSheet();
    router.dismissTo('/scenes');
    const result = await scenes.deleteScene(sceneId);
    showToast(
      result.isSaved
        ? { message: t('scenes.deletion.done', { name }) }
        : { message: formatEditError(result.reason, t), tone: 'danger' },
    );
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('scenes.detail.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenuSheet
        isOpen={openSheet === 'menu'}
        title={name}
        onClose={closeSheet}
        actions={[
          {
            label: t('scenes.detail.schedule'),
            icon: 'clock-outline',
            onPress: () => router.push({ pathname: '/automations/new', params: { sceneId } }),
          },
          {
            label: t('scenes.folders.move'),
            icon: 'folder-move-outline',
            onPress: () => setOpenSheet('folder'),
          },
          {
            label: t('scenes.detail.duplicate'),
            icon: 'content-copy',
            onPress: () =>
              router.push({ pathname: '/scenes/new', params: { sourceSceneId: sceneId } }),
          },
          {
            label: t('scenes.detail.delete'),
            subtitle: isBuiltIn ? t('scenes.detail.builtIn') : undefined,
            icon: 'trash-can-outline',
            isDestructive: true,
            isDisabled: isBuiltIn,
            onPress: () => setOpenSheet('deletion'),
          },
        ]}
      />
      <FolderSheet
        isOpen={openSheet === 'folder'}
        homeId={scene.homeId}
        folder={scene.folder}
        onSelect={(folder) => void scenes.updateSceneMeta(sceneId, { folder })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'deletion'}
        isDestructive
        title={t('scenes.deletion.title', { name })}
        message={t('scenes.deletion.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => void deleteScene()}
        onClose={closeSheet}
      >
        {automations.length > 0 && (
          <RowGroup title={t('scenes.deletion.automations', { count: automations.length })}>
            {automations.map((automation) => (
              <AutomationRow key={automation.id} automation={automation} />
            ))}
          </RowGroup>
        )}
      </ConfirmSheet>
    </>
  );
}
