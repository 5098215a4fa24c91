import type { ComponentProps, ReactNode } from 'react';
import { Key } from '../../../player/views/Key';
import { TrayLayout } from '../../../player/views/TrayLayout';

interface Props<Option> extends Omit<
  ComponentProps<typeof TrayLayout>,
  'keys'
> {
  options: readonly Option[];
  getLabel(option: Option): string;
  renderOption(option: Option): ReactNode;
}

/** A `TrayLayout` with a key for each option. A key's target id is its option's index. */
export function OptionTray<Option>({
  options,
  getLabel,
  renderOption,
  ...layout
}: Props<Option>) {
  const keys = options.map((option, index) => (
    <Key
      key={index}
      id={index}
      label={getLabel(option)}
      size={layout.tray.cell}
    >
      {renderOption(option)}
    </Key>
  ));
  return <TrayLayout {...layout} keys={keys} />;
}
