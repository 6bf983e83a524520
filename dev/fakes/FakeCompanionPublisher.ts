import type { CompanionPublisher } from '@/platform/companionPublisher/CompanionPublisher';

export class FakeCompanionPublisher implements CompanionPublisher {
  readonly publishedSnapshots: string[] = [];
  isFailing = false;

  publish(snapshotJson: string): Promise<void> {
    if (this.isFailing) return Promise.reject(new Error('Injected failure of publish.'));
    this.publishedSnapshots.push(snapshotJson);
    return Promise.resolve();
  }
}
