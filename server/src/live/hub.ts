import {
  CLOSE_CODES,
  type ClientFrame,
  type FrameOf,
  type ServerFrame,
  type WireFrame,
} from '@safety/core/live/frames';

import type { Bus } from './bus';
import { encodeFrame, type Connection } from './connection';
import type { CursorRange, Feed } from './feed';
import { eventKind, sessionsEnded, userFrame, userTopic } from './topics';

/** How a feature takes part in a socket's life. */
export interface ConnectionHooks {
  /** Load and index what live delivery needs. */
  attach?(connection: Connection): Promise<void>;
  /** Frames that the client missed, each with its cursor. */
  missed?(connection: Connection, range: CursorRange): Promise<WireFrame[]>;
  detach?(connection: Connection): void;
}

type FrameHandler<Frame> = (frame: Frame, connection: Connection) => unknown;

const passingFrame = eventKind<{ userIds: string[]; frame: ServerFrame }>('user.passingFrame');

/** This node's signed-in sockets, and what flows to and from them. */
export class Hub {
  private readonly byUser = new Map<string, Connection[]>();
  private readonly hooks: ConnectionHooks[] = [];
  private readonly handlers = new Map<string, FrameHandler<never>>();

  constructor(
    private readonly feed: Feed,
    private readonly bus: Bus,
  ) {
    feed.on(userFrame, ({ cursor, payload }) => this.deliver([payload.userId], { ...payload.frame, cursor }));
    bus.on(passingFrame, ({ userIds, frame }) => this.deliver(userIds, frame));
    feed.on(sessionsEnded, ({ payload: { sessionIds } }) => {
      for (const connection of [...this.byUser.values()].flat()) {
        if (sessionIds.includes(connection.sessionId)) connection.close(CLOSE_CODES.signedOut);
      }
    });
    this.onFrame('ping', (_, connection) =>
      connection.send(encodeFrame({ type: 'pong', cursor: feed.cursor })),
    );
    this.onConnection({
      async missed({ userId }, range) {
        const events = await feed.read(userFrame, [userTopic(userId)], range);
        return events.map(({ cursor, payload }) => ({ ...payload.frame, cursor }));
      },
    });
  }

  onConnection(hooks: ConnectionHooks): void {
    this.hooks.push(hooks);
  }

  /** What the handler returns goes in the `ack`; a `Refusal` that it throws, in `refused`. */
  onFrame<Type extends ClientFrame['type']>(
    type: Type,
    handler: FrameHandler<FrameOf<ClientFrame, Type>>,
  ): void {
    this.handlers.set(type, handler);
  }

  connectionsOf(userId: string): readonly Connection[] {
    return this.byUser.get(userId) ?? [];
  }

  /** For those connected now, on any node. It is not stored or replayed. */
  signal(userIds: string[], frame: ServerFrame): Promise<void> {
    return this.bus.send(passingFrame, { userIds, frame });
  }

  private deliver(userIds: string[], frame: WireFrame): void {
    const connections = userIds.flatMap((userId) => this.connectionsOf(userId));
    if (connections.length === 0) return;
    const encoded = encodeFrame(frame);
    for (const connection of connections) connection.send(encoded);
  }

  async join(connection: Connection, cursor: number | undefined): Promise<void> {
    this.byUser.set(connection.userId, [...this.connectionsOf(connection.userId), connection]);
    // The client may come from a node that is further along the feed.
    if (cursor !== undefined && cursor > this.feed.cursor) await this.feed.drain();
    const joinedAt = this.feed.cursor;
    for (const hooks of this.hooks) await hooks.attach?.(connection);
    const range = { after: cursor ?? joinedAt, upTo: this.feed.cursor };
    const missed = await Promise.all(
      this.hooks.map(async (hooks) => hooks.missed?.(connection, range) ?? []),
    );
    const inOrder = missed.flat().sort((a, b) => (a.cursor ?? 0) - (b.cursor ?? 0));
    connection.goLive(inOrder, range.upTo);
  }

  leave(connection: Connection): void {
    const others = this.connectionsOf(connection.userId).filter((other) => other !== connection);
    if (others.length > 0) this.byUser.set(connection.userId, others);
    else this.byUser.delete(connection.userId);
    for (const hooks of this.hooks) hooks.detach?.(connection);
  }

  async handle(frame: ClientFrame, connection: Connection): Promise<unknown> {
    return this.handlers.get(frame.type)?.(frame as never, connection);
  }
}
