import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SensitiveAction } from '@/domain/write/sensitiveActions';
import type { ConfirmationSubject } from '@/store/control/createWriteAuthorizer';
import { useHomeIndex } from '@/store/hooks';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { formatControlName } from '../../lib/formatControl';
import { formatAccessoryName } from '../../lib/formatErrors';

interface ConfirmationPromptProps {
  /** Empty while there is nothing to confirm. */
  actions: SensitiveAction[];
  subject?: ConfirmationSubject;
  onAnswer: (isConfirmed: boolean) => void;
}

interface PromptText {
  title: string;
  message: string;
  confirmLabel: string;
}

const VERB_ICONS = {
  unlock: 'lock-open-variant-outline',
  open: 'door-open',
  disarm: 'shield-off-outline',
} as const;

function formatActionPrompt(verb: SensitiveAction['verb'], name: string, t: TFunction): PromptText {
  return {
    title: t(`controls.confirmation.titles.${verb}`, { name }),
    message: t(`controls.confirmation.messages.${verb}`),
    confirmLabel: t(`controls.confirmation.verbs.${verb}`),
  };
}

function formatListPrompt(subject: ConfirmationSubject | undefined, t: TFunction): PromptText {
  const type = subject?.type ?? 'several';
  const name = subject?.type === 'scene' ? subject.name : '';
  return {
    title: t(`controls.confirmation.${type}Title`, { name }),
    message: t(`controls.confirmation.${type}Message`),
    confirmLabel: t(`controls.confirmation.${type}Confirm`),
  };
}

export function ConfirmationPrompt({
  actions,
  subject,
  onAnswer,
}: ConfirmationPromptProps): ReactElement {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const onlyAction = !subject && actions.length === 1 ? actions[0] : undefined;

  function formatName({ serviceId, accessoryId }: SensitiveAction): string {
    const control = index.controlsByServiceId.get(serviceId);
    return control ? formatControlName(control, t) : formatAccessoryName(accessoryId, index, t);
  }

  const text = onlyAction
    ? formatActionPrompt(onlyAction.verb, formatName(onlyAction), t)
    : formatListPrompt(subject, t);

  return (
    <ConfirmSheet
      {...text}
      isOpen={actions.length > 0}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    >
      {!onlyAction && (
        <RowGroup>
          {actions.map((action, actionIndex) => (
            <ListRow
              key={actionIndex}
              title={formatName(action)}
              subtitle={t(`controls.confirmation.effects.${action.verb}`)}
              icon={VERB_ICONS[action.verb]}
              iconTone="accent"
            />
          ))}
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
