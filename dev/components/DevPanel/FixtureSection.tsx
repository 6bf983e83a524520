import { useState, type ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { NoticeBanner } from '@/ui/NoticeBanner';

import { FIXTURE_NAMES } from '../../fixtures/fixtures';
import type { DevApp } from '../../session/launchDevApp';
import { Choice } from './Choice';

export function FixtureSection({ devApp }: { devApp: DevApp }): ReactElement {
  const { source, fakes, restartWithSource } = devApp;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: unknown) => setErrorMessage(String(error));

  async function loadHapFile(): Promise<void> {
    const file = await fakes.backupFileTransfer.pickFile();
    if (file) await restartWithSource({ kind: 'hapDocument', documentText: await file.readText() });
  }

  return (
    <>
      <Choice
        label="Fixture"
        values={FIXTURE_NAMES}
        initialValue={source.kind === 'fixture' ? source.fixtureName : null}
        onChange={(fixtureName) =>
          void restartWithSource({ kind: 'fixture', fixtureName }).catch(showError)
        }
      />
      {errorMessage !== null && <NoticeBanner tone="danger" message={errorMessage} />}
      <Button
        label="Load a HAP accessories file"
        variant="secondary"
        onPress={() => void loadHapFile().catch(showError)}
      />
      <Button
        label="Reset all data"
        variant="secondary"
        onPress={() => void restartWithSource(source).catch(showError)}
      />
    </>
  );
}
