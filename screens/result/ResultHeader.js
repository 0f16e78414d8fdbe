import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStores } from '../../contexts/StoresContext';
import { useDeleteScans } from '../../hooks/useDeleteScans';
import { useDialogs } from '../../hooks/useDialogs';
import { useGoBack } from '../../hooks/useGoBack';
import { useShare } from '../../hooks/useShare';
import { getScanShareText } from '../../utils/results/describeScan';
import { useScanActions } from './useScanActions';
import { useSendToToolOption } from './useSendToToolOption';

export function ResultHeader({ scan, onDelete }) {
  const { t } = useTranslation();
  const { scans } = useStores();
  const { chooseOption } = useDialogs();
  const { copyText, shareText } = useShare();
  const { toggleFavorite, renameScan, reanalyzeScan } = useScanActions(scan);
  const sendToToolOption = useSendToToolOption(scan);
  const deleteScans = useDeleteScans();
  const goBack = useGoBack();

  // Read on use: an edit can be saved while the menu is open.
  const getShareText = () => getScanShareText(scans.getScan(scan.id), t);

  async function deleteScan() {
    onDelete();
    await deleteScans([scan.id]);
    goBack();
  }

  async function openMenu() {
    const textOptions = [
      {
        icon: 'copy-outline',
        label: t('result.actions.copyText'),
        run: () => copyText(getShareText()),
      },
      {
        icon: 'share-outline',
        label: t('result.actions.shareText'),
        run: () => shareText(getShareText()),
      },
    ];
    const options = [
      { icon: 'create-outline', label: t('common.rename'), run: renameScan },
      ...(getShareText() ? textOptions : []),
      { icon: 'refresh-outline', label: t('result.actions.reanalyze'), run: reanalyzeScan },
      ...(sendToToolOption ? [sendToToolOption] : []),
      { icon: 'trash-outline', label: t('common.delete'), isDestructive: true, run: deleteScan },
    ];
    const option = await chooseOption({ title: scan.title, options });
    await option?.run();
  }

  return (
    <ScreenHeader title={t(`modes.${scan.mode}.name`)} backStyle="dismiss">
      <IconButton
        role="switch"
        aria-checked={scan.favorite}
        icon={scan.favorite ? 'star' : 'star-outline'}
        color={scan.favorite ? 'warningText' : 'text'}
        label={t('common.favorite')}
        onPress={toggleFavorite}
      />
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={openMenu} />
    </ScreenHeader>
  );
}
