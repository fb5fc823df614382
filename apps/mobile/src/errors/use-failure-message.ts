import {
  MAX_FILE_SIZE_BYTES,
  MAX_LINK_DURATION_DAYS,
  MAX_MERGE_DOCUMENT_COUNT,
  MAX_MERGE_PAGE_COUNT,
  MAX_PAGE_COUNT,
} from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/use-formatters';
import type { Failure } from './app-error';

// The file size limit of "25 MB" is binary, so the size beside it must be too.
const BYTES_PER_MEBIBYTE = 1024 * 1024;

export function useFailureMessage(): (failure: Failure) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return ({ code, details = {} }) =>
    t(`errors.${code}`, {
      pageCount: details.pageCount,
      size: formatNumber(Math.ceil(((details.sizeBytes ?? 0) * 10) / BYTES_PER_MEBIBYTE) / 10),
      minuteCount: Math.ceil((details.retryAfterSeconds ?? 60) / 60),
      maxPageCount: MAX_PAGE_COUNT,
      maxSize: MAX_FILE_SIZE_BYTES / BYTES_PER_MEBIBYTE,
      maxDayCount: MAX_LINK_DURATION_DAYS,
      maxMergeDocumentCount: MAX_MERGE_DOCUMENT_COUNT,
      maxMergePageCount: MAX_MERGE_PAGE_COUNT,
    });
}
