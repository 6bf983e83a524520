import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLights } from '@/domain/control/lightWrites';
import type { Home } from '@/domain/home/types';
import { BulkWriteReport, useBulkLightWrites } from '@/features/rooms';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useHomeIndex } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { MainReadings } from './MainReadings';
import { styles } from './SummaryCard.styles';
import { SummaryHeadline } from './SummaryHeadline';

export function SummaryCard({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const lights = getLights(useHomeIndex().controlsByHomeId.get(home.id) ?? []);
  const bulkWrites = useBulkLightWrites();
  const lightsOffButton = lights.length > 0 && (
    <Button
      variant={isWide ? 'secondary' : 'text'}
      icon="lightbulb-group-off-outline"
      label={t('rooms.bulk.allLightsOff')}
      onPress={() => void bulkWrites.turnLightsOff(lights)}
      style={!isWide && styles.footerButton}
    />
  );

  return (
    <>
      <Card>
        <View style={styles.headlineRow}>
          <SummaryHeadline home={home} />
          {isWide && lightsOffButton}
        </View>
        <MainReadings home={home} />
        {!isWide && lightsOffButton}
      </Card>
      <BulkWriteReport bulkWrites={bulkWrites} />
    </>
  );
}
