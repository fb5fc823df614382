import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { selectPositions } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { useTier } from '../../../store/use-tier';
import { DetailRow } from '../../../ui/rows/DetailRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { listSuspendedOptions } from '../suspended-options';

const OPTION_NAMES = ['includeNewDocuments', 'watermark', 'notifyOnFirstAccess'] as const;

export function LinkSummary({ link }: { link: Link }) {
  const { t } = useTranslation();
  const suspendedNames = new Set<string>(listSuspendedOptions(link, useTier()));
  const options = OPTION_NAMES.filter((name) => link[name] && !suspendedNames.has(name))
    .map((name) => t(`links.options.${name}`))
    .join('\n');
  const positionTitles = useAppSelector(selectPositions)
    .filter(({ id }) => link.positionIds.includes(id))
    .map(({ title }) => `•\u00A0${title}`)
    .join('\n');
  const profileVisibility = [
    t(link.hideAge ? 'links.detail.ageHidden' : 'links.detail.ageShown'),
    t(link.hideGender ? 'links.detail.genderHidden' : 'links.detail.genderShown'),
  ].join('\n');

  return (
    <Sheet title={t('links.detail.summary')}>
      <DetailRow label={t('links.detail.profile')} value={profileVisibility} />
      {positionTitles ? (
        <DetailRow label={t('links.detail.positions')} value={positionTitles} />
      ) : null}
      {link.message ? <DetailRow label={t('links.message')} value={link.message} /> : null}
      {options ? <DetailRow label={t('links.detail.options')} value={options} /> : null}
      {link.documentIds.length === 0 && (
        <DetailRow label={t('links.documents')} value={t('links.detail.noDocuments')} />
      )}
    </Sheet>
  );
}
