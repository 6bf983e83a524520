/** Delivers the companion snapshot to the widgets, the intents and the watch app. */
export interface CompanionPublisher {
  publish(snapshotJson: string): Promise<void>;
}
