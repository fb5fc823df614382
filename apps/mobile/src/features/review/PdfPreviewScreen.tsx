import type { ScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { Screen } from '../../ui/screen/Screen';

/** Shows the temporary file of the Document Review below it. */
export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>) {
  const { PdfView } = usePlatform().views;
  return (
    <Screen isScrollable={false}>
      <PdfView path={route.params.path} />
    </Screen>
  );
}
