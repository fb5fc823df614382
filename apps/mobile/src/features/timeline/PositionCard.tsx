import type { Position } from '@vault/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { selectPositionDocuments } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/rows/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { WrapRow } from '../../ui/WrapRow';
import { POSITION_ICONS } from './position-icons';
import { TimelineRail } from './TimelineRail';
import { usePeriodFormatter } from './use-period-formatter';

export const PositionCard = memo(function PositionCard({ position }: { position: Position }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatPeriod = usePeriodFormatter();
  const documentCount = useAppSelector(
    (state) => selectPositionDocuments(state, position.id).length,
  );

  return (
    <TimelineRail icon={POSITION_ICONS[position.type]} lineStyle="solid">
      <Sheet title={formatPeriod(position)}>
        <ListRow
          title={position.title}
          subtitle={position.organisation}
          onPress={() => navigation.navigate('PositionDetail', { positionId: position.id })}
        >
          <WrapRow>
            {documentCount === 0 && (
              <Badge tone="danger" icon="circle-alert" label={t('timeline.missingEvidence')} />
            )}
            <Badge icon="file-text" label={t('timeline.documentCount', { count: documentCount })} />
          </WrapRow>
        </ListRow>
      </Sheet>
    </TimelineRail>
  );
});
