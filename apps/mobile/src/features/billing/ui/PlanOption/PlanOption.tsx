import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/domain/entitlement/types';
import { useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { formatPlanRenewal } from '../../lib/formatBilling';
import { usePlanOptionStyles } from './PlanOption.styles';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = usePlanOptionStyles();
  const name = t(`billing.planNames.${plan.id}`);
  const renewal = formatPlanRenewal(plan, t);

  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${plan.displayPrice}, ${renewal}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
    >
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? colors.accent.solid : colors.outline}
        />
        <View style={styles.details}>
          <View style={styles.text}>
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption" tone="secondary">
              {renewal}
            </AppText>
          </View>
          <AppText variant="label" isTabular>
            {plan.displayPrice}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}
