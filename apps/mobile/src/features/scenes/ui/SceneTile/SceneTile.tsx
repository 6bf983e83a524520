import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View, type GestureResponderEvent } from 'react-native';

import type { VisibleScene } from '@/domain/scene/sceneSections';
import { useTapHandlers } from '@/features/controls';
import { useHaptics } from '@/hooks/useHaptics';
import { useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { IconBadge } from '@/ui/IconBadge';
import { IconButton } from '@/ui/IconButton';

import { useSceneRunner } from '../../lib/useSceneRunner';
import { useSceneStatus } from '../../lib/useSceneStatus';
import { useSceneTileStyles } from './SceneTile.styles';

interface SceneTileProps {
  scene: VisibleScene;
  /** Marks the scene whose detail is showing beside the list. */
  isSelected?: boolean;
  /** Replaces the default, which pushes the scene's detail screen. */
  onOpenDetail?: () => void;
}

/** Runs its scene on a tap. The run target is two areas, so that it never overlaps "more". */
export function SceneTile({
  scene,
  isSelected = false,
  onOpenDetail,
}: SceneTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useSceneTileStyles();
  const { colors } = useAppTheme();
  const { playImpact } = useHaptics();
  const runScene = useSceneRunner();
  const { isActive, progress, statusText } = useSceneStatus(scene);
  const [isPressed, setIsPressed] = useState(false);
  const tapHandlers = useTapHandlers(() => {
    playImpact();
    void runScene(scene);
  });

  function openDetail(): void {
    if (onOpenDetail) onOpenDetail();
    else router.push({ pathname: '/scenes/[sceneId]', params: { sceneId: scene.id } });
  }

  const runHandlers = {
    onPressIn(event: GestureResponderEvent): void {
      setIsPressed(true);
      tapHandlers.onPressIn(event);
    },
    onPressOut: () => setIsPressed(false),
    onPress: tapHandlers.onPress,
    onLongPress: openDetail,
  };

  return (
    <View
      style={[
        styles.tile,
        isActive && styles.activeTile,
        isSelected && styles.selectedTile,
        isPressed && styles.pressedTile,
      ]}
    >
      <View style={styles.top}>
        <Pressable {...runHandlers} aria-hidden tabIndex={-1} style={styles.badgeTarget}>
          {progress === null ? (
            <IconBadge icon={scene.icon} tone="accent" isSolid={isActive} />
          ) : (
            <ActivityIndicator color={colors.accent.onTint} style={styles.spinner} />
          )}
        </Pressable>
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          color={colors.textSecondary}
          label={t('scenes.detailsFor', { name: scene.name })}
          isSelected={isSelected}
          onPress={openDetail}
        />
      </View>
      <Pressable
        {...runHandlers}
        role="button"
        aria-label={`${scene.name}, ${statusText}`}
        aria-busy={progress !== null}
        accessibilityHint={t('scenes.runHint')}
        style={styles.textTarget}
        testID={`scene-${scene.id}`}
      >
        <AppText variant="label">{scene.name}</AppText>
        <AppText variant="caption" tone="secondary">
          {statusText}
        </AppText>
      </Pressable>
      {progress !== null && <View style={[styles.progress, { width: `${progress * 100}%` }]} />}
    </View>
  );
}
