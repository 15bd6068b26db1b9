import type { ReactNode } from 'react';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SelectFieldProps {
  label: string;
  value: string;
  /** Opens the picker, usually a Sheet. */
  onPress: () => void;
  accessory?: ReactNode;
}

export function SelectField({ label, value, onPress, accessory }: SelectFieldProps) {
  const trailing = (
    <>
      {accessory}
      <Icon name="chevron-down" />
    </>
  );
  return (
    <PressableScale aria-label={`${label}: ${value}`} pressedScale={0.99} onPress={() => onPress()}>
      <FieldFrame label={label} trailing={trailing}>
        <Text variant="input">{value}</Text>
      </FieldFrame>
    </PressableScale>
  );
}
