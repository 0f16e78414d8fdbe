import { useTranslation } from 'react-i18next';
import { useIsLargeType } from '../hooks/useIsLargeType';
import { getEditablePages } from '../utils/document/documentRecord';
import { Notice } from './Notice';

/**
 * Offers to resume `draft`. With `onDismiss`, the offer can be declined. Large type omits the
 * draft's details, which would push the actions out of view.
 */
export function UnfinishedDocumentNotice({ draft, onResume, onDismiss }) {
  const { t } = useTranslation();
  const isLargeType = useIsLargeType();
  const actions = [{ label: t('document.resume.confirm'), onPress: onResume }];
  if (onDismiss) {
    actions.push({ label: t('document.resume.dismiss'), onPress: onDismiss });
  }

  return (
    <Notice
      tone="accent"
      icon="document-text-outline"
      title={t('document.resume.title')}
      message={
        isLargeType
          ? undefined
          : t('document.resume.message', {
              title: draft.title,
              count: getEditablePages(draft).length,
            })
      }
      actions={actions}
    />
  );
}
