import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Caption } from '../../../components/Caption';
import { useOpenAppUrl } from '../../../components/links/useOpenLink';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Notice } from '../../../components/Notice';
import { ValueRow } from '../../../components/ValueRow';
import { createAmazonSearchUrl } from '../../../utils/links/createAmazonSearchUrl';
import {
  createPartSearchQuery,
  formatYearAndBody,
  getSpecRows,
  getVinFactRows,
} from '../../../utils/results/vehicle';
import { ConfidenceBadge } from '../ai/ConfidenceBadge';
import { ResultHeading } from '../ai/ResultHeading';
import { TextRow } from '../ai/TextRow';
import { ResultPhoto } from '../ResultPhoto';
import { useScanActions } from '../useScanActions';
import { VinEditor } from './VinEditor';

function renderValueRow({ key, value }, index) {
  return <ValueRow key={index} label={key} value={value} />;
}

export function VehicleResult({ scan }) {
  const { t } = useTranslation();
  const openAppUrl = useOpenAppUrl();
  const { reanalyzeScan } = useScanActions(scan);
  const { confidence, summary, payload } = scan.result;
  const { history, parts, hasAiDetails, vinDecode } = payload;
  const unverifiedBadge = <Badge tone="warning" label={t('vehicle.unverified')} />;

  return (
    <>
      <ResultPhoto scan={scan} />
      {vinDecode ? (
        <ResultHeading scan={scan} subtitle={formatYearAndBody(payload, t)} />
      ) : (
        <ResultHeading scan={scan} subtitle={payload.yearRange} summary={summary}>
          <ConfidenceBadge confidence={confidence} />
        </ResultHeading>
      )}
      <VinEditor scan={scan} />
      <ListSection
        title={t('vehicle.specs')}
        accessory={<Caption text={t('vehicle.vpicSource')} />}
      >
        {getVinFactRows(vinDecode, t).map(renderValueRow)}
      </ListSection>
      {!hasAiDetails && (
        <Notice
          tone="accent"
          title={t('vehicle.noAiDetailsTitle')}
          message={t('vehicle.noAiDetailsMessage')}
          actions={[{ label: t('result.actions.reanalyze'), onPress: reanalyzeScan }]}
        />
      )}
      <ListSection title={t('vehicle.typicalSpecs')} accessory={unverifiedBadge}>
        {getSpecRows(payload, t).map(renderValueRow)}
      </ListSection>
      <ListSection
        title={t('vehicle.history')}
        accessory={unverifiedBadge}
        footnote={t('vehicle.historyNote')}
      >
        {history.map((note, index) => (
          <TextRow key={index} text={note} />
        ))}
      </ListSection>
      <ListSection title={t('vehicle.parts')} accessory={unverifiedBadge}>
        {parts.map((part, index) => (
          <ListRow
            key={index}
            title={part}
            aria-label={t('vehicle.searchPart', { part })}
            trailingIcon="open-outline"
            onPress={() => openAppUrl(createAmazonSearchUrl(createPartSearchQuery(payload, part)))}
          />
        ))}
      </ListSection>
    </>
  );
}
