import { useEffect, useRef, type ChangeEvent } from 'react';
import type { DatePickerProps, NativeViews, PdfViewProps } from '../../src/platform/native-views';
import type { MemoryDisk } from '../memory-disk';
import { drawPage, openPdf } from './pdf-js-renderer';

const PAGE_MAX_DIMENSION = 1400;

function DatePicker({ value, minDate, maxDate, onChange }: DatePickerProps) {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      type="date"
      className="date-picker"
      aria-label="Date"
      required
      defaultValue={value}
      min={minDate}
      // Without a maximum, the field accepts six-digit years.
      max={maxDate ?? '9999-12-31'}
      onChange={handleChange}
    />
  );
}

function drawAllPages(bytes: Uint8Array): Promise<HTMLCanvasElement[]> {
  return openPdf(bytes, (pdf) => {
    const pageIndexes = [...Array(pdf.numPages).keys()];
    return Promise.all(pageIndexes.map((index) => drawPage(pdf, index, PAGE_MAX_DIMENSION)));
  });
}

export function createBrowserViews(disk: MemoryDisk): NativeViews {
  function PdfView({ path }: PdfViewProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    useEffect(() => {
      const container = containerRef.current;
      void drawAllPages(disk.readFile(path)).then((pages) => container?.replaceChildren(...pages));
    }, [path]);
    return <div key={path} ref={containerRef} className="pdf-view" />;
  }

  return { DatePicker, PdfView };
}
