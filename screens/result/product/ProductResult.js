import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useOpenAppUrl } from '../../../components/links/useOpenLink';
import { ListSection } from '../../../components/ListSection';
import { ValueRow } from '../../../components/ValueRow';
import { createAmazonSearchUrl } from '../../../utils/links/createAmazonSearchUrl';
import { getProductSearchQuery } from '../../../utils/results/product';
import { ConfidenceBadge } from '../ai/ConfidenceBadge';
import { ResultHeading } from '../ai/ResultHeading';
import { TextRow } from '../ai/TextRow';
import { ResultPhoto } from '../ResultPhoto';

const PHOTO_HEIGHT = 260;

export function ProductResult({ scan }) {
  const { t } = useTranslation();
  const openAppUrl = useOpenAppUrl();
  const { confidence, summary, payload } = scan.result;
  const searchQuery = getProductSearchQuery(scan.result);

  return (
    <>
      <ResultPhoto scan={scan} height={PHOTO_HEIGHT} />
      <ResultHeading scan={scan}>
        <ConfidenceBadge confidence={confidence} />
      </ResultHeading>
      <Button
        icon="cart-outline"
        label={t('product.searchAmazon')}
        onPress={() => openAppUrl(createAmazonSearchUrl(searchQuery))}
      />
      <ListSection title={t('product.details')} footnote={t('product.searchNote')}>
        {Boolean(summary) && <TextRow text={summary} />}
        <ValueRow
          label={t('product.brand')}
          value={payload.productBrand || t('product.unknownBrand')}
        />
        <ValueRow label={t('product.searchQuery')} value={searchQuery} />
      </ListSection>
    </>
  );
}
