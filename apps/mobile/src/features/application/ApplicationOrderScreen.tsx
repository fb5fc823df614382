import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { ScreenProps } from '../../navigation/routes';
import { selectDocument, selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { selectIsConnected } from '../../store/sync-selectors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/controls/Button';
import { moveItem } from '../../ui/move-item';
import { Screen } from '../../ui/screen/Screen';
import { SheetList } from '../../ui/sheet/SheetList';
import { StatusNote } from '../links/StatusNote';
import { SensitiveDataNotice } from '../redaction/detection/SensitiveDataNotice';
import { SensitiveDataSummary } from '../redaction/detection/SensitiveDataSummary';
import { ContentSummary } from './ContentSummary';
import { OrderRow } from './OrderRow';
import { isIncludable } from './selection';
import { SizeLimitSheet } from './SizeLimitSheet';

const DEFAULT_SIZE_LIMIT_BYTES = 5_000_000;

export function ApplicationOrderScreen({ navigation, route }: ScreenProps<'ApplicationOrder'>) {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsConnected);
  // In the route, so that `MergeFailure` can leave out a document too.
  const orderedIds = route.params.documentIds;
  const setOrderedIds = (documentIds: string[]) => navigation.setParams({ documentIds });
  const [maxSizeBytes, setMaxSizeBytes] = useState<number | null>(DEFAULT_SIZE_LIMIT_BYTES);
  const documents = useAppSelector(
    (state) => orderedIds.flatMap((id) => selectDocument(state, id) ?? []),
    shallowEqual,
  ).filter((document) => isIncludable(document, route.params.confirmedPrivateIds));
  const documentIds = documents.map(({ id }) => id);
  const { hideAgeByDefault, hideGenderByDefault } = useAppSelector(selectProfile);
  const hidingOptions = { hideAge: hideAgeByDefault, hideGender: hideGenderByDefault };

  const footer = (
    <>
      <SensitiveDataSummary documents={documents} {...hidingOptions} />
      {isConnected ? (
        <ContentSummary documents={documents} />
      ) : (
        <StatusNote icon="wifi-off" message={t('common.needsConnection')} />
      )}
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
        ListEmptyComponent={<Banner message={t('application.noDocumentLeft')} />}
        ListFooterComponent={<SensitiveDataNotice documents={documents} {...hidingOptions} />}
        renderRow={(document, index) => (
          <OrderRow
            document={document}
            index={index}
            rowCount={documents.length}
            onMove={(targetIndex) =>
              setOrderedIds(moveItem(documents, document.id, targetIndex).map(({ id }) => id))
            }
            onRemove={() => setOrderedIds(documentIds.filter((id) => id !== document.id))}
          />
        )}
      />
    </Screen>
  );
}
