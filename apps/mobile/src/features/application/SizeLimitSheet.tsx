import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { Text } from '../../ui/Text';

// Decimal, so that the file also passes a portal that reads "MB" as 1,048,576 bytes.
const SIZE_LIMITS_BYTES = [2_000_000, 5_000_000, 10_000_000, null];

interface SizeLimitSheetProps {
  maxSizeBytes: number | null;
  onChange: (maxSizeBytes: number | null) => void;
}

export function SizeLimitSheet({ maxSizeBytes, onChange }: SizeLimitSheetProps) {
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
