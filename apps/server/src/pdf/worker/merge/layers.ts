import { type PDF, PdfArray, PdfDict, type PdfObject } from '@libpdf/core';
import { createResolver } from '../template/objects';

// `copyPagesFrom` copies only what pages refer to. Without the catalog's optional content
// configuration, a layer that is hidden in a part would be visible in the merged PDF.

export function attachLayersToPage(source: PDF): void {
  const properties = source.getCatalog().get('OCProperties');
  if (properties) source.getPage(0)?.dict.set('OCProperties', properties);
}

/** Combines the configurations that `attachLayersToPage` put on the copied pages. */
export function moveLayersToCatalog(pdf: PDF): void {
  const resolve = createResolver(pdf);
  const getRefs = (dict: PdfDict | undefined, key: string): PdfObject[] =>
    dict?.getArray(key, resolve)?.toArray() ?? [];
  const allGroups = new PdfArray();
  const hiddenGroups = new PdfArray();
  const usageRules = new PdfArray();

  for (const page of pdf.getPages()) {
    const properties = page.dict.getDict('OCProperties', resolve);
    page.dict.delete('OCProperties');
    const configuration = properties?.getDict('D', resolve);
    const groups = getRefs(properties, 'OCGs');
    allGroups.push(...groups);
    hiddenGroups.push(...getRefs(configuration, 'OFF'));
    usageRules.push(...getRefs(configuration, 'AS'));
    if (configuration?.getName('BaseState', resolve)?.value === 'OFF') {
      const visibleGroups = getRefs(configuration, 'ON');
      hiddenGroups.push(...groups.filter((group) => !visibleGroups.includes(group)));
    }
  }
  if (allGroups.length === 0) return;
  const configuration = PdfDict.of({ OFF: hiddenGroups, AS: usageRules });
  pdf.getCatalog().set('OCProperties', PdfDict.of({ OCGs: allGroups, D: configuration }));
}
