import type { Link } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../account/AccountContext';
import { hasErrorCode } from '../../../errors/app-error';
import { useAction } from '../../../errors/use-action';
import { useAppNavigation, type RootStackParamList } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { useScreenVisibility } from '../../../navigation/use-screen-visibility';
import { selectProfile } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { useTier } from '../../../store/use-tier';
import { useToday } from '../../../ui/form/use-today';
import { useZodForm } from '../../../ui/form/use-zod-form';
import { useConfirmation } from '../../../ui/use-confirmation';
import { selectLink } from '../link-selectors';
import { getEditValues, getNewLinkValues } from './initial-values';
import { createLinkFormSchema, type LinkFormValues } from './link-form';
import { useSaveLink } from './use-save-link';

type LinkEditorParams = RootStackParamList['LinkEditor'];

function useInitialValues({ linkId, ...options }: LinkEditorParams): LinkFormValues {
  const { store } = useAccount();
  const tier = useTier();
  const today = useToday();
  const [initialValues] = useState(() => {
    const state = store.getState();
    const profile = selectProfile(state);
    const editedLink = selectLink(state, linkId);
    if (editedLink) return getEditValues(editedLink, profile);
    const sourceLink = selectLink(state, options.sourceLinkId);
    return getNewLinkValues({ profile, tier, today }, sourceLink, options);
  });
  return initialValues;
}

export function useLinkEditor(params: LinkEditorParams) {
  const { t } = useTranslation();
  const { sharing } = useAccount().platform;
  const requestConfirmation = useConfirmation();
  const navigation = useAppNavigation();
  const isScreenVisible = useScreenVisibility();
  const editedLink = useAppSelector((state) => selectLink(state, params.linkId));
  const initialValues = useInitialValues(params);
  const saveLink = useSaveLink(editedLink, initialValues);
  const form = useZodForm(createLinkFormSchema(useToday(), editedLink), initialValues);
  const markSaved = useDiscardConfirmation(form.formState.isDirty);

  async function confirmSelection({ documentIds }: LinkFormValues): Promise<boolean> {
    if (editedLink !== undefined || documentIds.length > 0) return true;
    return requestConfirmation({
      title: t('links.editor.noSelectionTitle'),
      message: t('links.editor.noSelectionMessage'),
      confirmLabel: t('links.editor.create'),
      cancelLabel: t('navigation.keepEditing'),
    });
  }

  async function showSavedLink({ id, isFair, url }: Link, newPin: string | null): Promise<void> {
    markSaved();
    if (!navigation.isFocused()) return;
    if (editedLink) {
      navigation.popTo('LinkDetail', { linkId: id, newPin });
    } else if (isFair && newPin === null) {
      // With a new PIN, a fair link opens Link Detail too, which shows that PIN once.
      navigation.replace('FairQrCode', { linkId: id });
    } else {
      const canOpenShareSheet = isScreenVisible();
      navigation.replace('LinkDetail', { linkId: id, newPin });
      if (canOpenShareSheet) await sharing.shareUrl(url);
    }
  }

  const saveAction = useAction(
    form.handleSubmit(async (values) => {
      if (!(await confirmSelection(values))) return;
      try {
        await showSavedLink(await saveLink(values), values.pin);
      } catch (error) {
        if (!hasErrorCode(error, 'link_limit_reached')) throw error;
        navigation.navigate('Plans', { reason: 'linkLimit' });
      }
    }),
  );

  return { form, editedLink, initialValues, saveAction };
}
