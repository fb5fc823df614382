import { getCalendarDate } from '@vault/domain';
import type { Database } from '../../../database/database';
import type { Placeholder } from '../../../pdf/pdf-processor';
import { stampChunks } from '../../../pdf/stamp';
import type { Watermark } from '../../../pdf/watermark';
import type { PlaintextStream } from '../../../storage/encrypted-files';
import { VISITOR_LABEL_PREFIX } from '../../access-log/access-log.repository';
import { findContactLabel } from '../../contacts/contacts.repository';
import type { VisitAttempt } from '../access/authorize-visit';
import type { RecipientDependencies } from '../recipient-dependencies';

/** Resolves to `null` when the link's watermark is not in effect. */
export async function resolveWatermark(
  database: Database,
  { link, now }: VisitAttempt,
  visitorNumber: number | null,
): Promise<Watermark | null> {
  if (!link.watermark) return null;
  const date = getCalendarDate(now, link.timeZone);
  const linkName = link.recipientName ?? link.label;
  if (!link.isFair || visitorNumber === null) return { recipientName: linkName, date };

  const contactLabel = await findContactLabel(database, { linkId: link.id, visitorNumber });
  return {
    recipientName: contactLabel ?? `${linkName}, ${VISITOR_LABEL_PREFIX}${visitorNumber}`,
    date,
  };
}

/** View, Download and the merged PDF all get their bytes from this function. */
export function stampPdf(
  { overlayCache, watermarker }: RecipientDependencies,
  pdf: PlaintextStream,
  placeholder: Placeholder,
  watermark: Watermark | null,
): PlaintextStream {
  if (watermark === null) return pdf;

  // The overlay precedes the first chunk, so a failure to draw it sends no byte of the file.
  async function* generateChunks(stamp: Watermark): AsyncGenerator<Buffer> {
    const overlay = await overlayCache.getOrCompute([placeholder.length, stamp], () =>
      watermarker.createOverlay(placeholder, stamp),
    );
    yield* stampChunks(pdf.chunks, placeholder.offset, overlay);
  }
  return { ...pdf, chunks: generateChunks(watermark) };
}
