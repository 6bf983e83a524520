import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home, Scene } from '@/domain/home/types';
import { areActionsEqual } from '@/domain/scene/sceneActions';
import { suggestSceneIcon } from '@/domain/scene/sceneIcons';
import { formatEditError } from '@/features/controls';
import { ProNotice, TargetListEditor, useDraftSave } from '@/features/targets';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useStores } from '@/store/contexts';
import type { EditError } from '@/store/home/createHomeEditStore';
import type { SceneDraft } from '@/store/scenes/createSceneEditor';
import { Button } from '@/ui/Button';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { FormScreen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { TextField } from '@/ui/TextField';

import { SceneAppearanceRows } from './SceneAppearanceRows';

export type SceneFields = Pick<SceneDraft, 'name' | 'folder' | 'icon' | 'actions'>;

interface SceneFormProps {
  home: Home;
  /** Absent for a new scene. */
  scene: Scene | undefined;
  sourceScene: Scene | undefined;
  createInitialFields: () => SceneFields;
}

const NAME_ERRORS: EditError[] = ['emptyName', 'nameTooLong', 'duplicateName', 'invalidName'];

function areFieldsEqual(first: SceneFields, second: SceneFields): boolean {
  return (
    first.name === second.name &&
    first.folder === second.folder &&
    first.icon === second.icon &&
    areActionsEqual(first.actions, second.actions)
  );
}

export function SceneForm({
  home,
  scene,
  sourceScene,
  createInitialFields,
}: SceneFormProps): ReactElement {
  const { t } = useTranslation();
  const { scenes } = useStores();
  const goBack = useGoBack();
  const { isWide } = useWindowLayout();
  const [initialFields] = useState(createInitialFields);
  const [fields, setFields] = useState(initialFields);
  const { name, folder, icon, actions } = fields;
  const actionSet = { actions, unsupportedActionCount: scene?.unsupportedActionCount ?? 0 };

  function showSavedScene(sceneId: string): void {
    if (scene) goBack();
    else if (isWide) router.replace({ pathname: '/scenes/[sceneId]', params: { sceneId } });
    else router.dismissTo('/scenes');
  }

  const { discardPrompt, isSaving, error, clearError, saveDraft } = useDraftSave({
    hasChanges: !areFieldsEqual(fields, initialFields),
    successMessage: t('scenes.editor.saved', { name: name.trim() }),
    sendDraft: () =>
      scenes.saveScene({
        homeId: home.id,
        sceneId: scene?.id ?? null,
        name,
        folder,
        icon,
        actions,
      }),
    formatError: (reason) => formatEditError(reason, t),
    closeEditor: showSavedScene,
  });
  const isNameError = error !== null && NAME_ERRORS.includes(error.reason);

  function updateFields(changes: Partial<SceneFields>): void {
    clearError();
    setFields((previous) => ({ ...previous, ...changes }));
  }

  return (
    <FormScreen
      title={t(scene ? 'scenes.editor.editTitle' : 'scenes.editor.newTitle')}
      toolbar={
        // Pinned, so that its error is in view wherever a long list of accessories is scrolled to.
        <TextField
          label={t('common.name')}
          value={name}
          error={isNameError ? error.message : null}
          placeholder={t('scenes.editor.namePlaceholder')}
          autoCapitalize="sentences"
          enterKeyHint="done"
          onChangeText={(text) => updateFields({ name: text })}
        />
      }
      footer={
        <>
          {error && !isNameError && <NoticeBanner tone="danger" message={error.message} />}
          <Button
            label={t('scenes.editor.save')}
            isBusy={isSaving}
            onPress={() => void saveDraft()}
          />
        </>
      }
    >
      <SceneAppearanceRows
        homeId={home.id}
        icon={icon ?? suggestSceneIcon(name)}
        folder={folder}
        onChange={updateFields}
      />
      <SectionHeader title={t('scenes.targets.title')} />
      {sourceScene && sourceScene.unsupportedActionCount > 0 && (
        <NoticeBanner
          message={t('scenes.editor.uncopiedActions', {
            name: sourceScene.name,
            count: sourceScene.unsupportedActionCount,
          })}
        />
      )}
      <TargetListEditor
        home={home}
        actionSet={actionSet}
        onChange={(newActions) => updateFields({ actions: newActions })}
      />
      <ProNotice actionSet={actionSet} message={t('scenes.needsPro')} />
      {discardPrompt}
    </FormScreen>
  );
}
