import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useToast } from '../../hooks/useToast';
import { parseWebUrl } from '../../utils/links/parseWebUrl';
import { LinkDetails } from './LinkDetails';

/** Returns `openAppUrl(url)`, which does not ask first: pass only URLs that the app has built. */
export function useOpenAppUrl() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast } = useToast();

  return async function openAppUrl(url) {
    try {
      await links.openUrl(url);
    } catch {
      // The error is not reported, because its message holds the scanned URL.
      showToast(t('links.noApp'));
    }
  };
}

/** Returns `openLink(url)`, which opens an http or https URL after the user confirms its host. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showToast } = useToast();
  const openAppUrl = useOpenAppUrl();

  return async function openLink(url) {
    const link = parseWebUrl(url);
    if (!link) {
      showToast(t('links.unsupported'));
      return;
    }
    const hasWarnings = link.warnings.length > 0;
    const isConfirmed = await confirmAction({
      title: t('links.title'),
      content: <LinkDetails link={link} />,
      confirmLabel: t(hasWarnings ? 'links.openAnyway' : 'links.open'),
      isDestructive: hasWarnings,
    });
    if (isConfirmed) {
      await openAppUrl(link.url);
    }
  };
}
