import { PDF, type PdfDict } from '@libpdf/core';
import { MAX_MERGE_PAGE_COUNT } from '@vault/domain';
import type { MergePart, MergeResult } from '../../pdf-processor';
import { validatePageCount } from '../page-count';
import type { TaskContext } from '../task-context';
import { createResolver } from '../template/objects';
import {
  PLACEHOLDER_LENGTH,
  registerPlaceholder,
  replacePlaceholder,
  saveTemplate,
} from '../template/placeholder-object';
import { addBookmarks, type Bookmark } from './bookmarks';
import { findLargeImages } from './large-images';
import { attachLayersToPage, moveLayersToCatalog } from './layers';
import { applyReplacement, planReplacements, sumSavedBytes } from './recompress-images';

interface CopiedPart extends Bookmark {
  pages: PdfDict[];
  sizeBytes: number;
}

export async function mergePdfs(
  context: TaskContext,
  parts: MergePart[],
  maxSizeBytes: number | null,
): Promise<MergeResult> {
  const pdf = PDF.create();
  const copiedParts: CopiedPart[] = [];
  for (const part of parts) {
    copiedParts.push(await copyPart(pdf, part));
    context.reportProgress();
  }
  validatePageCount(pdf.getPageCount(), MAX_MERGE_PAGE_COUNT);
  addBookmarks(pdf, copiedParts);
  moveLayersToCatalog(pdf);
  const placeholder = registerPlaceholder(pdf);
  const resolve = createResolver(pdf);
  for (const page of pdf.getPages()) replacePlaceholder(page.dict, placeholder, resolve);

  const template = await saveTemplate(pdf, placeholder);
  const excessBytes = template.bytes.length - (maxSizeBytes ?? Infinity);
  if (excessBytes <= 0) return { status: 'merged', template };

  const images = copiedParts.flatMap((part) => findLargeImages(part.pages, resolve));
  const replacements = await planReplacements(context, pdf, images, excessBytes);
  if (sumSavedBytes(replacements) < excessBytes) {
    const partSizesBytes = copiedParts.map(({ pages, sizeBytes }) => {
      const partImages = findLargeImages(pages, resolve);
      return (
        sizeBytes - sumSavedBytes(replacements.filter(({ image }) => partImages.includes(image)))
      );
    });
    return { status: 'tooLarge', partSizesBytes };
  }
  replacements.forEach(applyReplacement);
  return { status: 'merged', template: await saveTemplate(pdf, placeholder) };
}

async function copyPart(pdf: PDF, { title, templateBytes }: MergePart): Promise<CopiedPart> {
  const source = await PDF.load(templateBytes);
  attachLayersToPage(source);
  const pages = await pdf.copyPagesFrom(source, [...source.getPages().keys()]);
  const [firstPage] = pages;
  if (!firstPage) throw new Error('templateBytes has no page');
  return {
    title,
    pageRef: firstPage.ref,
    pages: pages.map((page) => page.dict),
    sizeBytes: templateBytes.length - PLACEHOLDER_LENGTH,
  };
}
