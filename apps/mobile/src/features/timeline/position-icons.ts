import type { PositionType } from '@vault/domain';
import type { IconName } from '../../ui/icons';

export const POSITION_ICONS: Record<PositionType, IconName> = {
  job: 'briefcase',
  training: 'wrench',
  education: 'graduation-cap',
  other: 'milestone',
};
