import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleColor' | 'icon'
> {
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, disabled, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle ?? undefined}
      titleColor={disabled ? 'textMuted' : 'text'}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} isDisabled={disabled} />}
    />
  );
}
