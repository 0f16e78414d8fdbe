import { formatBulletList } from '../text/formatList.js';
import { joinDetails, joinLines, joinParagraphs, joinWords } from '../text/joinText.js';

const VIN_FACT_NAMES = [
  'make',
  'model',
  'trim',
  'modelYear',
  'bodyStyle',
  'engine',
  'fuel',
  'drive',
  'transmission',
  'manufacturer',
  'country',
];

/** The facts whose values come from vPIC's fixed English vocabulary. The others are names. */
const TERM_FACT_NAMES = ['bodyStyle', 'fuel', 'drive', 'transmission', 'country'];

/** A term that the locale lacks stays as vPIC writes it. */
function formatVinFact(facts, name, t) {
  const value = String(facts[name]);
  return TERM_FACT_NAMES.includes(name)
    ? t(`vehicle.vpicTerms.${value}`, { defaultValue: value })
    : value;
}

/** Returns the known vPIC facts as `{ key, value }` rows, the shape of the model's specs. */
export function getVinFactRows(vinDecode, t) {
  return VIN_FACT_NAMES.filter((name) => vinDecode?.facts[name]).map((name) => ({
    key: t(`vehicle.facts.${name}`),
    value: formatVinFact(vinDecode.facts, name, t),
  }));
}

/** Returns the model's statements as `{ key, value }` rows, without those that vPIC supplied. */
export function getSpecRows({ make, model, yearRange, specs, vinDecode }, t) {
  const facts = vinDecode?.facts ?? {};
  const identityRows = [
    { key: t('vehicle.facts.make'), value: !facts.make && make },
    { key: t('vehicle.facts.model'), value: !facts.model && model },
    { key: t('vehicle.years'), value: !vinDecode && yearRange },
  ];
  return [...identityRows.filter((row) => row.value), ...specs];
}

/** A decoded vehicle's year is certain only when vPIC confirms it. */
export function formatYearAndBody({ yearRange, vinDecode }, t) {
  if (!vinDecode) {
    return yearRange;
  }
  const { facts } = vinDecode;
  const estimate = yearRange && t('vehicle.estimatedYear', { year: yearRange });
  return joinDetails([
    facts.modelYear ?? estimate,
    facts.bodyStyle && formatVinFact(facts, 'bodyStyle', t),
  ]);
}

export function createPartSearchQuery({ make, model, yearRange, vinDecode }, part) {
  return joinWords([vinDecode?.facts.modelYear ?? yearRange, make, model, part]);
}

function formatRow({ key, value }) {
  return `${key}: ${value}`;
}

export const vehicleResult = {
  getSubtitle({ result }, t) {
    const { payload } = result;
    return joinDetails([formatYearAndBody(payload, t), payload.vinDecode?.vin]) || result.summary;
  },

  getSearchText({ result }) {
    const { make, model, yearRange, specs, history, parts, vinDecode } = result.payload;
    return joinLines([
      result.label,
      joinWords([make, model, yearRange, vinDecode?.vin]),
      joinDetails(Object.values(vinDecode?.facts ?? {})),
      result.summary,
      ...specs.map(formatRow),
      ...history,
      ...parts,
    ]);
  },

  getShareText({ result }, t) {
    const { history, parts, vinDecode } = result.payload;
    const formatUnverifiedHeading = (key) => `${t(key)} (${t('vehicle.unverified')})`;
    return joinParagraphs([
      joinLines([result.label, formatYearAndBody(result.payload, t)]),
      vinDecode && formatRow({ key: t('vehicle.vin.label'), value: vinDecode.vin }),
      vinDecode?.checksumValid === false && t('vehicle.vin.checkDigitWarning'),
      formatBulletList(
        `${t('vehicle.specs')} (${t('vehicle.vpicSource')})`,
        getVinFactRows(vinDecode, t).map(formatRow),
      ),
      formatBulletList(
        formatUnverifiedHeading('vehicle.typicalSpecs'),
        getSpecRows(result.payload, t).map(formatRow),
      ),
      formatBulletList(formatUnverifiedHeading('vehicle.history'), history),
      history.length > 0 && t('vehicle.historyNote'),
      formatBulletList(formatUnverifiedHeading('vehicle.parts'), parts),
    ]);
  },
};
