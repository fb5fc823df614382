import { DOMParser, type Element } from '@xmldom/xmldom';
import { readProjectFile } from './project-files.mts';

export function findElements(
  parent: Pick<Element, 'getElementsByTagName'>,
  tagName: string,
): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the file's elements named `tagName`. Throws when the XML is malformed. */
export function readAndroidXml(filePath: string, tagName: string): Element[] {
  const document = new DOMParser().parseFromString(readProjectFile(filePath), 'text/xml');
  return findElements(document, tagName);
}

export function getAttributeValues(elements: Element[], attributeName: string): string[] {
  return elements.flatMap((element) => element.getAttribute(attributeName) ?? []);
}
