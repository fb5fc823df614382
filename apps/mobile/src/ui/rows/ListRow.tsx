import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Row } from './Row';
import { RowText } from './RowText';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  value?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Must not be interactive when `onPress` is set: VoiceOver cannot reach a nested button. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Badges or a progress bar below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  leading,
  trailing,
  onPress,
  hasChevron,
  isDestructive,
  isDisabled,
  ...textProps
}: ListRowProps) {
  const iconColor = isDestructive ? 'danger' : 'accent';
  const titleColor = isDestructive ? 'danger' : 'text';
  return (
    <Row onPress={onPress} isDisabled={isDisabled}>
      {icon && <Icon name={icon} size={24} color={isDisabled ? 'textMuted' : iconColor} />}
      {leading}
      <RowText titleColor={isDisabled ? 'textMuted' : titleColor} {...textProps} />
      {trailing ? <View>{trailing}</View> : null}
      {hasChevron && !isDisabled && <Icon name="chevron-right" />}
    </Row>
  );
}
