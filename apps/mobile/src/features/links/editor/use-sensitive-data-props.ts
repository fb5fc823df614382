import { useWatch } from 'react-hook-form';
import type { SensitiveDataProps } from '../../redaction/detection/use-sensitive-data-check';
import { useSelectedDocuments } from '../use-selected-documents';
import type { LinkForm } from './link-form';

export function useSensitiveDataProps(control: LinkForm['control']): SensitiveDataProps {
  const [documentIds, hideAge, hideGender] = useWatch({
    control,
    name: ['documentIds', 'hideAge', 'hideGender'],
  });
  return { documents: useSelectedDocuments(documentIds), hideAge, hideGender };
}
