import { Emitter } from './Emitter';

/** The contents, logs and failure injection that both fake storages share. */
export class MemoryStorage {
  readonly items = new Map<string, string>();
  readonly readKeys: string[] = [];
  readonly writtenKeys: string[] = [];
  readonly stateChanges = new Emitter<void>();

  private remainingWriteCount = Infinity;
  private isFailingKey: (key: string) => boolean = () => false;

  /** Stores `entries` without logging a write. */
  loadItems(entries: Iterable<[string, string]>): void {
    for (const [key, value] of entries) this.items.set(key, value);
  }

  /** Lets `successCount` more write or delete calls succeed, and rejects all later ones. */
  failWritesAfter(successCount: number): void {
    this.remainingWriteCount = successCount;
  }

  failReads(isFailingKey: (key: string) => boolean = () => true): void {
    this.isFailingKey = isFailingKey;
  }

  clearFailures(): void {
    this.remainingWriteCount = Infinity;
    this.isFailingKey = () => false;
  }

  protected async readItem(key: string): Promise<string | null> {
    await Promise.resolve();
    this.readKeys.push(key);
    if (this.isFailingKey(key)) throw new Error(`Injected read failure for the key "${key}".`);
    return this.items.get(key) ?? null;
  }

  /** A null value deletes its key. */
  protected async writeItems(
    entries: readonly (readonly [string, string | null])[],
  ): Promise<void> {
    await Promise.resolve();
    if (this.remainingWriteCount <= 0) throw new Error('Injected write failure.');
    this.remainingWriteCount -= 1;
    for (const [key, value] of entries) {
      this.writtenKeys.push(key);
      if (value === null) this.items.delete(key);
      else this.items.set(key, value);
    }
    this.stateChanges.emit();
  }
}
