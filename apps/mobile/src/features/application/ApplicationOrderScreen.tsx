import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useFormatters } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/routes';
import { selectDocument } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { selectIsConnected } from '../../store/sync-selectors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { SheetContent } from '../../ui/SheetContent';
import { SheetList } from '../../ui/SheetList';
import { Text } from '../../ui/Text';
import { ContentSummary } from './ContentSummary';
import { OrderRow } from './OrderRow';
import { isIncludable, moveId } from './selection';

// Decimal, so that the file also passes a portal that reads "MB" as 1,048,576 bytes.
const SIZE_LIMITS_BYTES = [2_000_000, 5_000_000, 10_000_000, null];
const DEFAULT_SIZE_LIMIT_BYTES = 5_000_000;

interface SizeLimitSheetProps {
  maxSizeBytes: number | null;
  onChange: (maxSizeBytes: number | null) => void;
}

function SizeLimitSheet({ maxSizeBytes, onChange }: SizeLimitSheetProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const title = t('application.sizeLimit');
  const options = SIZE_LIMITS_BYTES.map((value) => ({
    value,
    label: value === null ? t('application.noLimit') : formatFileSize(value),
  }));
  return (
    <Sheet title={title}>
      <SheetContent>
        <SegmentedControl
          label={title}
          options={options}
          value={maxSizeBytes}
          onChange={onChange}
        />
        <Text variant="secondary" color="textMuted">
          {t('application.sizeLimitHint')}
        </Text>
      </SheetContent>
    </Sheet>
  );
}

export function ApplicationOrderScreen({ navigation, route }: ScreenProps<'ApplicationOrder'>) {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsConnected);
  const [orderedIds, setOrderedIds] = useState(route.params.documentIds);
  const [maxSizeBytes, setMaxSizeBytes] = useState<number | null>(DEFAULT_SIZE_LIMIT_BYTES);
  const documents = useAppSelector(
    (state) => orderedIds.flatMap((id) => selectDocument(state, id) ?? []),
    shallowEqual,
  ).filter((document) => isIncludable(document, route.params.confirmedPrivateIds));
  const documentIds = documents.map(({ id }) => id);

  const footer = (
    <>
      {!isConnected && <Banner icon="wifi-off" message={t('common.needsConnection')} />}
      <ContentSummary documents={documents} />
      <Button
        label={t('application.create')}
        isDisabled={!isConnected || documents.length === 0}
        onPress={() => navigation.navigate('ApplicationResult', { documents, maxSizeBytes })}
      />
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <SheetList
        data={documents}
        ListHeaderComponent={
          <SizeLimitSheet maxSizeBytes={maxSizeBytes} onChange={setMaxSizeBytes} />
        }
        renderRow={(document, index) => (
          <OrderRow
            document={document}
            index={index}
            rowCount={documents.length}
            onMove={(targetIndex) => setOrderedIds(moveId(documentIds, document.id, targetIndex))}
            onRemove={() => setOrderedIds(documentIds.filter((id) => id !== document.id))}
          />
        )}
      />
    </Screen>
  );
}
