import type { Redaction } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { CheckboxRow } from '../../../ui/rows/CheckboxRow';
import { ListRow } from '../../../ui/rows/ListRow';
import { SheetSectionList } from '../../../ui/sheet/SheetSectionList';
import { quoteRegions } from '../detection/quote-regions';
import type { SensitiveKind } from '../detection/sensitive-data';
import { hasOverlap } from '../geometry';
import { hasRedaction, isCovered } from '../redactions';
import { EditorToolbar } from './EditorToolbar';
import type { Editor } from './use-editor';

type Item = { redaction: Redaction } & (
  | { type: 'suggestion'; text: string; kind: SensitiveKind }
  | { type: 'box'; boxNumber: number }
  | { type: 'line'; text: string }
);

/** Joins the lines whose centre line `box` crosses. Their padded frames overlap each other. */
function getCrossedText(lines: Editor['lines'], box: Redaction): string {
  return lines
    .filter(({ redaction: line }) =>
      hasOverlap({ ...line, top: line.top + line.height / 2, height: 0 }, box),
    )
    .map(({ text }) => text)
    .join(' ');
}

function ItemRow({ item, editor }: { item: Item; editor: Editor }) {
  const { t } = useTranslation();
  const { boxes, lines, addBox, removeBox } = editor;
  const { redaction } = item;

  if (item.type === 'suggestion') {
    return (
      <ListRow
        icon="highlighter"
        title={t('redaction.cover', { quotes: quoteRegions([item], t) })}
        subtitle={t(`redaction.editor.kinds.${item.kind}`)}
        onPress={() => addBox(redaction)}
      />
    );
  }
  if (item.type === 'box') {
    const text = getCrossedText(lines, redaction);
    return (
      <ListRow
        icon="trash"
        title={t('redaction.editor.removeBox', { boxNumber: item.boxNumber })}
        subtitle={text && t('redaction.editor.boxLocation', { text })}
        onPress={() => removeBox(redaction)}
      />
    );
  }
  const isChecked = isCovered(redaction, boxes);
  return (
    <CheckboxRow
      title={item.text}
      isChecked={isChecked}
      // Removing a larger box from here would also uncover other lines.
      isDisabled={isChecked && !hasRedaction(boxes, redaction)}
      onChange={() => (isChecked ? removeBox(redaction) : addBox(redaction))}
    />
  );
}

/** The alternative to drawing, for screen readers and anyone who cannot drag precisely. */
export function LineEditor({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const { boxes, lines, pageSuggestions } = editor;
  const sections: { key: string; title: string; data: Item[] }[] = [
    {
      key: 'suggestions',
      title: t('redaction.editor.suggestions'),
      data: pageSuggestions.map((region) => ({ type: 'suggestion', ...region })),
    },
    {
      key: 'lines',
      title: t('redaction.editor.lines'),
      data: lines.map((line) => ({ type: 'line', ...line })),
    },
    {
      key: 'boxes',
      title: t('redaction.editor.boxes'),
      data: boxes.map((redaction, index) => ({ type: 'box', redaction, boxNumber: index + 1 })),
    },
  ];

  return (
    <>
      <SheetSectionList
        // Resets the scroll offset, which would hide the suggestions of the next page.
        key={editor.pageIndex}
        sections={sections.filter(({ data }) => data.length > 0)}
        ListHeaderComponent={
          lines.length === 0 ? <Banner message={t('redaction.editor.noLines')} /> : null
        }
        renderRow={(item) => <ItemRow item={item} editor={editor} />}
      />
      <EditorToolbar editor={editor} />
    </>
  );
}
