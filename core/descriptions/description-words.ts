import { memoizeByIdentity } from '@/core/memoize';
import { FEMININE_FEATURE_IDS } from '@/locales/fr/description-features';
import type { MessageKey, MessageParams, Translator } from '@/locales/translator';
import type { Control, ControlDescription, DescriptionColumn } from '@/types/control';

import { parseFeatureSize } from './feature-size';
import { findCellSymbol, findSymbol } from './symbols';

const CROSSING_ID = '10.1';
const JUNCTION_ID = '10.2';
const BEND_ID = '11.7';
const BETWEEN_ID = '11.15';

/** Features whose column F gives a depth instead of a height. */
const SUNKEN_FEATURE_IDS = new Set('1.3 1.5 1.7 1.8 1.12 1.13 1.14 2.10 3.3 3.5'.split(' '));

const getWordsCache = memoizeByIdentity((translator: Translator) =>
  memoizeByIdentity((description: ControlDescription) => describeSymbols(description, translator)),
);

/** The free text, or else a phrase such as "Northern boulder, 1.5 m high, east side". */
export function describeControl(
  control: Pick<Control, 'text' | 'description'>,
  translator: Translator,
): string {
  return control.text.trim() || getWordsCache(translator)(control.description);
}

function describeSymbols(description: ControlDescription, translator: Translator): string {
  const subject = describeSubject(description, translator);
  const isPositionInSubject = subject !== '' && getCombination(description) === 'between';
  const clauseIds = [
    isPositionInSubject ? null : matchColumn(description.g, 'g'),
    matchColumn(description.h, 'h'),
  ];
  const phrase = [
    subject,
    describeSize(description, translator),
    ...clauseIds.map((id) => id && translateSymbol('clauses', id, translator)),
  ]
    .filter(Boolean)
    .join(', ');
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

/** Columns C to E, with the combination symbols of columns F and G. */
function describeSubject(description: ControlDescription, translator: Translator): string {
  const { t } = translator;
  const featureId = matchColumn(description.d, 'd') ?? matchColumn(description.e, 'd');
  if (!featureId) return '';
  const secondFeatureId = matchColumn(description.e, 'd') ?? featureId;
  const qualifierId = matchColumn(description.c, 'c');
  const addQualifier = (feature: string) =>
    qualifierId ? translateSymbol('qualifiers', qualifierId, translator, { feature }) : feature;

  const feature = describeFeature(featureId, matchColumn(description.e, 'e'), translator);
  const isSameFeature = secondFeatureId === featureId;
  const secondFeature = isSameFeature ? '' : describeFeature(secondFeatureId, null, translator);
  const combination = getCombination(description);
  if (combination === null) {
    const subject = isSameFeature
      ? feature
      : t('descriptions.featurePair', { feature, secondFeature });
    // Files from before 2018 have the bend in column G.
    const isBend = description.f === BEND_ID || description.g === BEND_ID;
    return addQualifier(isBend ? t('descriptions.bend', { feature: subject }) : subject);
  }

  const features = translateSymbol('features', featureId, translator, { count: 2 });
  const key = `descriptions.${combination}.${isSameFeature ? 'same' : 'different'}` as const;
  return combination === 'between'
    ? t(key, { feature: addQualifier(feature), features: addQualifier(features), secondFeature })
    : addQualifier(t(key, { feature, features, secondFeature }));
}

function getCombination({ f, g }: ControlDescription) {
  if (f === CROSSING_ID) return 'crossing';
  if (f === JUNCTION_ID) return 'junction';
  return g === BETWEEN_ID ? 'between' : null;
}

function describeFeature(featureId: string, appearanceId: string | null, translator: Translator) {
  const feature = translateSymbol('features', featureId, translator, { count: 1 });
  if (!appearanceId) return feature;
  const isFeminine = translator.language === 'fr' && FEMININE_FEATURE_IDS.has(featureId);
  const group = isFeminine ? 'feminineAppearances' : 'appearances';
  return translateSymbol(group, appearanceId, translator, { feature });
}

function describeSize({ d, f }: ControlDescription, { t, formatNumber }: Translator): string {
  if (f === null || findCellSymbol('f', f)) return '';
  const parsed = parseFeatureSize(f);
  if (!parsed) return f;
  const size = t(`descriptions.sizes.${parsed.form}`, {
    first: formatNumber(parsed.first, 2),
    second: parsed.form === 'height' ? '' : formatNumber(parsed.second, 2),
  });
  if (parsed.form === 'area') return size;
  const isSunken = d !== null && SUNKEN_FEATURE_IDS.has(d);
  return t(isSunken ? 'descriptions.sizes.deep' : 'descriptions.sizes.high', { size });
}

/** `symbolId` when it is a known symbol of `column`, otherwise null. */
function matchColumn(symbolId: string | null, column: DescriptionColumn): string | null {
  return findSymbol(symbolId)?.column === column ? symbolId : null;
}

/** The id "11.1NE" selects the message "11_1" and supplies its `direction` parameter. */
function translateSymbol(
  group: 'features' | 'appearances' | 'feminineAppearances' | 'qualifiers' | 'clauses',
  symbolId: string,
  { t }: Translator,
  params: MessageParams = {},
): string {
  const compassPoint = symbolId.replace(/^[\d.]+/, '');
  const messageName = symbolId.replace(compassPoint, '').replace('.', '_');
  const direction = compassPoint && t(`descriptions.directions.${compassPoint}` as MessageKey);
  return t(`descriptions.${group}.${messageName}` as MessageKey, { ...params, direction });
}
