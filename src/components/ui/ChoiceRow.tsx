import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme';
import { Row, type RowProps } from './Row';

interface Props extends Pick<
  RowProps,
  'label' | 'description' | 'icon' | 'isDisabled'
> {
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single choice. */
export function ChoiceRow({ isSelected, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Check size={20} color={colors.accent} /> : null}
    />
  );
}
