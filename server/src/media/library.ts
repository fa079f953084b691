import type { Context } from '../context';

export class MediaLibrary {
  constructor(readonly context: Pick<Context, 'db' | 'config' | 'log' | 'now'>) {}

  /** Deletes the files that nothing refers to any more. */
  async sweep(): Promise<void> {}
}
