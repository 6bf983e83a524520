import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { ControlPicker, type ControlPickerProps } from './ControlPicker';

interface ControlPickerSheetProps extends ControlPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ControlPickerSheet({
  isOpen,
  onClose,
  ...pickerProps
}: ControlPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      title={t('scenes.targets.add')}
      subtitle={t('scenes.targets.pickerHint')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ControlPicker {...pickerProps} />
    </Sheet>
  );
}
