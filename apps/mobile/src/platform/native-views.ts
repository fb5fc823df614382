import type { CalendarDate, Locale } from '@vault/domain';
import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  locale: Locale;
  accentColor: string;
  /** The inline calendar calls this on every change, the dialog once. */
  onChange: (date: CalendarDate) => void;
  /** Called when the dialog closes, confirmed or not. The parent must then unmount the picker. */
  onClose: () => void;
}

export interface PdfViewProps {
  /** A file that `PdfRenderer` has already reported as readable. */
  path: string;
}

export interface NativeViews {
  /** An inline calendar on iOS and a dialog on Android, shown while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Scrollable, zoomable pages that fill the parent. */
  PdfView: ComponentType<PdfViewProps>;
}
