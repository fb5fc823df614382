import { type PDF, PdfDict, PdfName, PdfStream } from '@libpdf/core';
import {
  formatRotation,
  formatScaling,
  formatTranslation,
  getBox,
  getPageGeometry,
  transformBox,
} from './geometry';
import { createResolver, getItems, getNumbers, type Resolver } from './objects';
import { addXObject, getStreamRef } from './page-content';

const HIDDEN_FLAG = 0x02;
const NO_ROTATE_FLAG = 0x10;
const NO_VIEW_FLAG = 0x20;

/**
 * Returns operators that paint the page's visible annotations and form fields, and adds their
 * appearance streams to the page's resources.
 */
export function drawAnnotations(pdf: PDF, page: PdfDict): string {
  return getItems(page, 'Annots', createResolver(pdf))
    .filter((item) => item instanceof PdfDict)
    .flatMap((annotation) => drawAnnotation(pdf, page, annotation) ?? [])
    .join('\n');
}

/** Maps the appearance onto the annotation's rectangle, as in ISO 32000-2, 12.5.5. */
function drawAnnotation(pdf: PDF, page: PdfDict, annotation: PdfDict): string | null {
  const resolve = createResolver(pdf);
  const flags = annotation.getNumber('F', resolve)?.value ?? 0;
  const subtype = annotation.getName('Subtype', resolve)?.value;
  const appearance = getAppearance(annotation, resolve);
  if (!appearance || subtype === 'Popup' || flags & (HIDDEN_FLAG | NO_VIEW_FLAG)) return null;

  const target = getBox(annotation, 'Rect', resolve);
  const boundingBox = getBox(appearance, 'BBox', resolve);
  const source =
    boundingBox && transformBox(boundingBox, getNumbers(appearance, 'Matrix', resolve));
  if (!target || !source) return null;

  convertToFormXObject(pdf, appearance, annotation);
  // On a rotated page, an upright annotation pivots on its top-left corner.
  const isUpright = subtype === 'Text' || (flags & NO_ROTATE_FLAG) !== 0;
  const rotationDegrees = isUpright ? getPageGeometry(page, resolve).rotationDegrees : 0;
  return [
    'q',
    formatTranslation(target.left, target.bottom + target.height),
    formatRotation(rotationDegrees),
    formatScaling(target.width / source.width, target.height / source.height),
    formatTranslation(-source.left, -source.bottom - source.height),
    `/${addXObject(page, getStreamRef(pdf, appearance), resolve)} Do Q`,
  ].join(' ');
}

/** Check boxes and radio buttons have one appearance per state. */
function getAppearance(annotation: PdfDict, resolve: Resolver): PdfStream | null {
  const normal = annotation.getDict('AP', resolve)?.get('N', resolve);
  if (normal instanceof PdfStream) return normal;
  if (!(normal instanceof PdfDict)) return null;
  const state =
    annotation.getName('AS', resolve) ??
    annotation.getName('V', resolve) ??
    annotation.getDict('Parent', resolve)?.getName('V', resolve);
  const appearance = normal.get(state ?? 'Off', resolve);
  return appearance instanceof PdfStream ? appearance : null;
}

/** Makes explicit what an appearance stream takes from its annotation and its form. */
function convertToFormXObject(pdf: PDF, appearance: PdfStream, annotation: PdfDict): void {
  appearance.set('Subtype', PdfName.of('Form'));
  const optionalContent = annotation.get('OC');
  if (optionalContent) appearance.set('OC', optionalContent);
  const defaultResources = pdf.getCatalog().getDict('AcroForm', createResolver(pdf))?.get('DR');
  if (defaultResources && !appearance.has('Resources')) {
    appearance.set('Resources', defaultResources);
  }
}
