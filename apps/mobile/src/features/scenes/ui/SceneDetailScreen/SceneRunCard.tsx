import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VisibleScene } from '@/domain/scene/sceneSections';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';

import { useSceneRunner } from '../../lib/useSceneRunner';
import { useSceneStatus } from '../../lib/useSceneStatus';
import { styles } from './SceneDetailScreen.styles';

const BADGE_SIZE = 52;

export function SceneRunCard({ scene }: { scene: VisibleScene }): ReactElement {
  const { t } = useTranslation();
  const runScene = useSceneRunner();
  const { isActive, progress, statusText } = useSceneStatus(scene);

  return (
    <Card tone={isActive ? 'accent' : undefined}>
      <View style={styles.summary}>
        <IconBadge icon={scene.icon} tone="accent" isSolid={isActive} size={BADGE_SIZE} />
        <View style={styles.summaryText}>
          <AppText variant="heading">{statusText}</AppText>
          {scene.folder && (
            <AppText variant="caption" tone="secondary">
              {t('scenes.detail.inFolder', { name: scene.folder })}
            </AppText>
          )}
        </View>
      </View>
      <Button
        icon="play"
        label={t('scenes.run')}
        isBusy={progress !== null}
        onPress={() => void runScene(scene)}
      />
    </Card>
  );
}
