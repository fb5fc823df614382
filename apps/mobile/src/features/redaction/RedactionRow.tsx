import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/store';
import { selectIsConnected } from '../../store/sync-selectors';
import { ListRow } from '../../ui/rows/ListRow';
import { Text } from '../../ui/Text';
import { selectRedactionWarning } from './redaction-warning';

/** Opens the editor and, for a document with boxes, the server's redacted copy. */
export function RedactionRow({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConnected = useAppSelector(selectIsConnected);
  const warning = useAppSelector((state) => selectRedactionWarning(state, document));
  const { id, redactions } = document;
  const hasBoxes = redactions.length > 0;

  return (
    <>
      <ListRow
        icon="highlighter"
        title={t('redaction.row.title')}
        subtitle={
          hasBoxes ? t('redaction.boxCount', { count: redactions.length }) : t('redaction.row.hint')
        }
        hasChevron
        onPress={() => navigation.navigate('Redaction', { documentId: id })}
      >
        {warning && (
          <Text variant="label" color="danger">
            {t(`redaction.warnings.${warning}`)}
          </Text>
        )}
      </ListRow>
      {hasBoxes && warning !== 'outdated' && (
        <ListRow
          icon="eye"
          title={t('redaction.copy.view')}
          subtitle={t(isConnected ? 'redaction.copy.hint' : 'common.needsConnection')}
          hasChevron
          isDisabled={!isConnected}
          onPress={() => navigation.navigate('RedactedCopy', { document })}
        />
      )}
    </>
  );
}
