import { redactSetupCodes } from './redactSetupCodes';

test.each([
  '031-45-154',
  '031\u201345\u2013154',
  '03145154',
  '0314 5154',
  '3497-011-2332',
  '34970112332',
  '749701123365521327694',
  'X-HM://0023ISYWY1A2B',
  'MT:Y.K9042C00KA0648G00',
])('replaces the setup code %s', (code) => {
  expect(redactSetupCodes(`Lamp (${code})`, '#')).toBe('Lamp (#)');
});

test('replaces a code that follows another number', () => {
  expect(redactSetupCodes('Lamp 2 031-45-154', '#')).toBe('Lamp #');
});

test.each(['004.027.000', '21.5 °C', '4294967295', 'AB12-3456'])('keeps the text %s', (text) => {
  expect(redactSetupCodes(text, '#')).toBe(text);
});
