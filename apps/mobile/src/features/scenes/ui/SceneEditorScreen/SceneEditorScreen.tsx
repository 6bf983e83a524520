import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/domain/home/types';
import { captureRoomActions } from '@/domain/scene/sceneActions';
import { createUniqueName } from '@/domain/scene/uniqueNames';
import { useStores } from '@/store/contexts';
import { useHomeIndex, useSelectedHome } from '@/store/hooks';

import { useVisibleScene } from '../../lib/useVisibleScene';
import { SceneDetailScreen } from '../SceneDetailScreen';
import { SceneForm, type SceneFields } from './SceneForm';

/** With none of these, the editor starts a new, empty scene. */
interface SceneEditorScreenProps {
  /** The scene to edit. */
  sceneId?: string;
  /** The scene that a new scene copies. */
  sourceSceneId?: string;
  /** The room whose current state a new scene starts from. */
  roomId?: string;
}

const EMPTY_FIELDS: SceneFields = { name: '', folder: null, icon: null, actions: [] };

export function SceneEditorScreen({
  sceneId,
  sourceSceneId,
  roomId,
}: SceneEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { values } = useStores();
  const index = useHomeIndex();
  const selectedHome = useSelectedHome();
  const scene = useVisibleScene(sceneId);
  const sourceScene = useVisibleScene(sourceSceneId);
  const room = index.roomsById.get(roomId ?? '');
  const home = index.homesById.get((scene ?? sourceScene ?? room)?.homeId ?? '') ?? selectedHome;

  function createFields(editedHome: Home): SceneFields {
    if (scene) return scene;
    if (sourceScene)
      return { ...sourceScene, name: createUniqueName(editedHome, sourceScene.name) };
    if (!room) return EMPTY_FIELDS;
    return {
      ...EMPTY_FIELDS,
      name: createUniqueName(editedHome, t('scenes.editor.roomName', { room: room.name })),
      actions: captureRoomActions(index, room.id, values.live),
    };
  }

  if (sceneId !== undefined && !(scene && home?.isAdministrator)) {
    return <SceneDetailScreen sceneId={sceneId} />;
  }
  if (!home?.isAdministrator) return <Redirect href="/scenes" />;
  return (
    <SceneForm
      key={[home.id, sceneId, sourceSceneId, roomId].join('/')}
      home={home}
      scene={scene}
      sourceScene={sourceScene}
      createInitialFields={() => createFields(home)}
    />
  );
}
