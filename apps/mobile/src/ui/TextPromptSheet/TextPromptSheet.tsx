import type { ReactElement } from 'react';

import { Sheet } from '@/ui/Sheet';

import { TextPromptForm, type TextPromptFormProps } from './TextPromptForm';

interface TextPromptSheetProps extends TextPromptFormProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
}

export function TextPromptSheet({
  isOpen,
  title,
  subtitle,
  ...formProps
}: TextPromptSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title} subtitle={subtitle}>
      <TextPromptForm {...formProps} />
    </Sheet>
  );
}
