import { buildSetupCode } from '../../../../../dev/builders/buildSetupCode';

import { findMissingCodes } from './findMissingCodes';

const typedCode = buildSetupCode(1, { input: '34970112332' });
const scannedCode = buildSetupCode(2, { input: 'MT:Y.K9042C00KA0648G00' });

it('finds a code that was saved again under another id', () => {
  expect(findMissingCodes([scannedCode], [typedCode])).toEqual([]);
});

it('does not let typed digits stand for a scanned payload', () => {
  expect(findMissingCodes([typedCode], [scannedCode])).toEqual([scannedCode]);
});

it('keeps two accessories that share a code apart', () => {
  const secondCode = buildSetupCode(3, { input: '34970112332' });
  expect(findMissingCodes([typedCode], [typedCode, secondCode])).toEqual([secondCode]);
});

it('reports a code whose saved digits were edited since', () => {
  expect(findMissingCodes([buildSetupCode(1)], [typedCode])).toEqual([typedCode]);
});

it('lets a code that was saved again stand for only one of the accessories that share it', () => {
  const secondCode = buildSetupCode(3, { input: '34970112332' });
  expect(findMissingCodes([scannedCode], [typedCode, secondCode])).toEqual([secondCode]);
});
