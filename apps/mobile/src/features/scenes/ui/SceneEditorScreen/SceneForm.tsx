import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home, Scene } from '@/domain/home/types';
import { areActionsEqual } from '@/domain/scene/sceneActions';
import { suggestSceneIcon } from '@/domain/scene/sceneIcons';
import { formatEditError } from '@/features/controls';
import { ProNotice, TargetListEditor } from '@/features/targets';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useStores } from '@/store/contexts';
import type { EditError } from '@/store/home/createHomeEditStore';
import { getReportableError } from '@/store/scenes/authorizeActions';
import type { SceneDraft } from '@/store/scenes/createSceneEditor';
import { Button } from '@/ui/Button';
import { useDiscardPrompt } from '@/ui/DiscardPrompt';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { FormScreen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { TextField } from '@/ui/TextField';
import { useToast } from '@/ui/Toast';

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
  const showToast = useToast();
  const goBack = useGoBack();
  const { isWide } = useWindowLayout();
  const [initialFields] = useState(createInitialFields);
  const [fields, setFields] = useState(initialFields);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<EditError | null>(null);
  const { discardPrompt, leaveWithoutPrompt } = useDiscardPrompt(
    !areFieldsEqual(fields, initialFields),
  );
  const { name, folder, icon, actions } = fields;
  const actionSet = { actions, unsupportedActionCount: scene?.unsupportedActionCount ?? 0 };
  const nameError = error && NAME_ERRORS.includes(error) ? formatEditError(error, t) : null;

  function updateFields(changes: Partial<SceneFields>): void {
    setError(null);
    setFields((previous) => ({ ...previous, ...changes }));
  }

  function showSavedScene(sceneId: string): void {
    if (scene) goBack();
    else if (isWide) router.replace({ pathname: '/scenes/[sceneId]', params: { sceneId } });
    else router.dismissTo('/scenes');
  }

  async function saveScene(): Promise<void> {
    setIsSaving(true);
    const sceneId = scene?.id ?? null;
    const result = await scenes.saveScene({
      homeId: home.id,
      sceneId,
      name,
      folder,
      icon,
      actions,
    });
    setIsSaving(false);
    setError(getReportableError(result));
    if (!result.isSaved) return;
    showToast({ message: t('scenes.editor.saved', { name: name.trim() }), tone: 'success' });
    leaveWithoutPrompt(() => showSavedScene(result.value));
  }

  return (
    <FormScreen
      title={t(scene ? 'scenes.editor.editTitle' : 'scenes.editor.newTitle')}
      toolbar={
        // Pinned, so that its error is in view wherever a long list of accessories is scrolled to.
        <TextField
          label={t('common.name')}
          value={name}
          error={nameError}
          placeholder={t('scenes.editor.namePlaceholder')}
          autoCapitalize="sentences"
          enterKeyHint="done"
          onChangeText={(text) => updateFields({ name: text })}
        />
      }
      footer={
        <>
          {error && !nameError && (
            <NoticeBanner tone="danger" message={formatEditError(error, t)} />
          )}
          <Button
            label={t('scenes.editor.save')}
            isBusy={isSaving}
            onPress={() => void saveScene()}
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
