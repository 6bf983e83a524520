import { createHomeIndex } from '@/domain/home/HomeIndex';

import { buildAccessory, buildHome, buildLight, defineService } from '../../../../../dev/builders';
import { indexAccessories } from '../../../../../tests/support/indexAccessories';
import { createReference, refreshReference, resolveReference } from './references';

const buildLamp = (id) => buildLight('Lamp', {}, { id });
const referenceLamp = (index) => createReference(index, 'accessory', 'old');

it('resolves by id after a rename', () => {
  const reference = referenceLamp(indexAccessories(buildLamp('old')));
  const index = indexAccessories(buildLight('Renamed', {}, { id: 'old' }));
  expect(resolveReference(index, reference)).toBe('old');
});

it('resolves by description after the id changes', () => {
  const reference = referenceLamp(indexAccessories(buildLamp('old')));
  expect(resolveReference(indexAccessories(buildLamp('new')), reference)).toBe('new');
});

it('does not choose between two candidates', () => {
  const reference = referenceLamp(indexAccessories(buildLamp('old')));
  expect(resolveReference(indexAccessories(buildLamp('a'), buildLamp('b')), reference)).toBeNull();
});

it('does not resolve to the remaining one of two identical accessories', () => {
  const reference = referenceLamp(indexAccessories(buildLamp('old'), buildLamp('other')));
  expect(resolveReference(indexAccessories(buildLamp('other')), reference)).toBeNull();
});

it('does not resolve into a different home', () => {
  const reference = referenceLamp(indexAccessories(buildLamp('old')));
  const cottage = buildHome({ name: 'Cottage', rooms: { Room: [buildLamp('new')] } });
  expect(resolveReference(createHomeIndex([cottage]), reference)).toBeNull();
});

it('tells two services of one name apart by their index', () => {
  const curtain = defineService('windowCovering', {}, { name: 'Curtain' });
  const indexCurtains = (id) => indexAccessories(buildAccessory('Bay', [curtain, curtain], { id }));
  const reference = createReference(indexCurtains('old'), 'service', 'old.windowCovering2');
  expect(resolveReference(indexCurtains('new'), reference)).toBe('new.windowCovering2');
});

it('refreshes the stored name whenever the id resolves', () => {
  const reference = referenceLamp(indexAccessories(buildLamp('old')));
  const index = indexAccessories(buildLight('Renamed', {}, { id: 'old' }));
  expect(refreshReference(index, reference).accessoryName).toBe('Renamed');
});

it('keeps a reference that does not resolve', () => {
  const reference = referenceLamp(indexAccessories(buildLamp('old')));
  expect(refreshReference(createHomeIndex([]), reference)).toBe(reference);
});
