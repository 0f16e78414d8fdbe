import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { MAX_DOCUMENT_PAGE_COUNT } from '../../functions/shared/limits';
import { useDeleteScans } from '../../hooks/useDeleteScans';
import { useDialogs } from '../../hooks/useDialogs';
import { useToast } from '../../hooks/useToast';
import { replaceCorner } from '../../utils/document/quadrilateral';

/** The edits of the page at `pageIndex`. */
export function usePageActions({ scanId, pages, pageIndex }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { documents } = useStores();
  const { confirmAction } = useDialogs();
  const { showToast } = useToast();
  const deleteScans = useDeleteScans();
  const page = pages[pageIndex];

  const updatePage = (getChanges) => documents.updatePages(scanId, [page.id], getChanges);

  function openCamera(params) {
    router.navigate({ pathname: '/camera', params: { mode: 'document', scanId, ...params } });
  }

  function addPage() {
    if (pages.length >= MAX_DOCUMENT_PAGE_COUNT) {
      showToast(t('document.pageLimit', { maxPageCount: MAX_DOCUMENT_PAGE_COUNT }));
    } else {
      openCamera();
    }
  }

  async function applyFilterToAll() {
    await documents.updatePages(
      scanId,
      pages.map(({ id }) => id),
      () => ({ filter: page.filter }),
    );
    showToast(t('document.filterApplied', { filter: t(`document.filters.${page.filter}`) }));
  }

  async function deletePage() {
    const isLastPage = pages.length === 1;
    const isConfirmed = await confirmAction({
      title: t('document.deletePageTitle', { pageNumber: pageIndex + 1 }),
      message: isLastPage ? t('document.deleteLastPageMessage') : t('document.deletePageMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (isLastPage) {
      router.dismissAll();
      await deleteScans([scanId]);
    } else {
      await documents.deletePage(scanId, page.id);
    }
  }

  return {
    addPage,
    deletePage,
    applyFilterToAll,
    retakePage: () => openCamera({ retakePageId: page.id }),
    setFilter: (filter) => updatePage(() => ({ filter })),
    setCorners: (corners) => updatePage(() => ({ corners })),
    setCorner: (index, corner) =>
      updatePage(({ corners }) => ({ corners: replaceCorner(corners, index, corner) })),
    rotatePage: () => updatePage(({ rotation }) => ({ rotation: (rotation + 90) % 360 })),
  };
}
