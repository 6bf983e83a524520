import * as v from 'valibot';

import { groupBy } from '@/domain/collection/groupBy';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import { createReference, refreshReference } from '@/domain/reference/references';
import { referenceSchemas } from '@/domain/reference/referenceSchemas';

export const seriesSchema = v.object({
  /** Names the partitions. It is the sensor's first characteristic id, and never changes. */
  id: v.string(),
  reference: referenceSchemas.characteristic,
});

export type Series = v.InferOutput<typeof seriesSchema>;

/** Moves each series to its sensor's current id, unless another series also resolves to it. */
function followSensors(index: HomeIndex, seriesList: Series[]): Series[] {
  const moves = seriesList.map((series) => ({
    series,
    reference: refreshReference(index, series.reference),
  }));
  const movesByCharacteristicId = groupBy(moves, ({ reference }) => reference.id);
  return moves.map(({ series, reference }) => {
    const hasSameId = reference.id === series.reference.id;
    const isUnambiguous = movesByCharacteristicId.get(reference.id)?.length === 1;
    return hasSameId || isUnambiguous ? { ...series, reference } : series;
  });
}

function createSeriesId(characteristicId: string, usedIds: Set<string>): string {
  let seriesId = characteristicId;
  for (let suffix = 2; usedIds.has(seriesId); suffix += 1) {
    seriesId = `${characteristicId}#${suffix}`;
  }
  return seriesId;
}

/** Gives each sensor of `index` exactly one series. A series whose sensor is absent is kept. */
export function refreshSeries(index: HomeIndex, seriesList: Series[]): Series[] {
  const knownSeries = followSensors(index, seriesList);
  const knownCharacteristicIds = new Set(knownSeries.map(({ reference }) => reference.id));
  const usedIds = new Set(knownSeries.map(({ id }) => id));
  const newSeries = [...index.sensorsByCharacteristicId.keys()]
    .filter((characteristicId) => !knownCharacteristicIds.has(characteristicId))
    .flatMap((characteristicId) => createReference(index, 'characteristic', characteristicId) ?? [])
    .map((reference) => ({ id: createSeriesId(reference.id, usedIds), reference }));
  return [...knownSeries, ...newSeries];
}
