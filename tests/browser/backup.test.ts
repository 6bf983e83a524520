import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';

const { openApp } = setUpBrowserSuite();

test('a downloaded backup restores the codes after every id changes', async () => {
  const oldPhone = await openApp({ path: '/settings' });
  await oldPhone.getByRole('button', { name: /^Export a backup/ }).click();
  await oldPhone.getByRole('checkbox', { name: 'Include setup codes' }).click();
  const download = oldPhone.waitForEvent('download');
  await oldPhone.getByRole('button', { name: 'Export', exact: true }).click();
  const filePath = await (await download).path();

  const newPhone = await openApp({ path: '/vault' });
  await newPhone.getByRole('button', { name: /^Front door,/ }).click();
  await newPhone.getByRole('button', { name: 'Delete code' }).click();
  await newPhone.getByRole('button', { name: 'Delete', exact: true }).click();
  await newPhone.evaluate(() => void fakes.homeGateway.regenerateIds());
  await newPhone.getByRole('tab', { name: 'Dashboard' }).click();
  await newPhone.getByRole('button', { name: 'Settings' }).click();
  const fileChooser = newPhone.waitForEvent('filechooser');
  await newPhone.getByRole('button', { name: /^Import a backup/ }).click();
  await (await fileChooser).setFiles(filePath);
  await newPhone.getByRole('button', { name: 'Import', exact: true }).click();

  const result = newPhone.getByRole('dialog', { name: 'Backup imported' });
  expect(await result.innerText()).toMatch(/Restored.*1 setup code\s+Front door\s.*already here/s);
});
