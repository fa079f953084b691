import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL,
  SOCKET_PATH,
  clientFrame,
  frameEnvelope,
  type ClientFrame,
} from '@safety/core/live/frames';
import { SECOND } from '@safety/core/time';
import type { FastifyInstance } from 'fastify';
import type { RawData, WebSocket } from 'ws';

import { findSession } from '../accounts/sessions';
import type { Context } from '../context';
import { toRefusal } from '../http/errors';
import { Connection, encodeFrame } from './connection';

export const MAX_FRAME_BYTES = 128 * 1024;
const HELLO_DEADLINE = 10 * SECOND;
const MAX_FRAMES_PER_HEARTBEAT = 600;
const TRY_AGAIN_LATER = 1013;

function parseJson(data: RawData): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
}

/** A socket from its first frame to its close. Frames are handled one at a time, in order. */
class Client {
  private connection?: Connection;
  private queue: Promise<void> = Promise.resolve();
  private framesSinceBeat = 0;
  private answered = true;
  private readonly helloDeadline: NodeJS.Timeout;

  constructor(
    private readonly socket: WebSocket,
    private readonly context: Context,
  ) {
    this.helloDeadline = setTimeout(() => socket.terminate(), HELLO_DEADLINE);
    socket.on('pong', () => (this.answered = true));
    socket.on('message', (data) => this.receive(data));
    socket.on('close', () => {
      clearTimeout(this.helloDeadline);
      this.enqueue(async () => this.connection && context.hub.leave(this.connection));
    });
  }

  beat(): void {
    if (!this.answered) return this.socket.terminate();
    this.answered = false;
    this.framesSinceBeat = 0;
    this.socket.ping();
  }

  private enqueue(step: () => Promise<void>): void {
    this.queue = this.queue.then(step).catch((err: unknown) => {
      this.context.log.warn({ err }, 'socket dropped');
      this.socket.close(TRY_AGAIN_LATER);
    });
  }

  private receive(data: RawData): void {
    if (++this.framesSinceBeat > MAX_FRAMES_PER_HEARTBEAT) return this.socket.close(CLOSE_CODES.tooFast);
    this.enqueue(async () => {
      if (this.socket.readyState !== this.socket.OPEN) return;
      const json = parseJson(data);
      const frame = clientFrame.safeParse(json).data;
      if (!this.connection) return this.greet(frame);
      await this.answer(this.connection, frame, frameEnvelope.safeParse(json).data?.requestId);
    });
  }

  private async greet(frame: ClientFrame | undefined): Promise<void> {
    if (frame?.type !== 'hello') return this.socket.close(CLOSE_CODES.badFrame);
    clearTimeout(this.helloDeadline);
    const session = await findSession(this.context.db, frame.token);
    if (!session) return this.socket.close(CLOSE_CODES.signedOut);
    this.connection = new Connection(this.socket, session);
    await this.context.hub.join(this.connection, frame.cursor);
  }

  private async answer(connection: Connection, frame?: ClientFrame, requestId?: number): Promise<void> {
    try {
      if (!frame) throw Object.assign(new Error('The frame does not fit the protocol.'), { statusCode: 400 });
      const result = await this.context.hub.handle(frame, connection);
      if (requestId !== undefined) connection.send(encodeFrame({ type: 'ack', requestId, result }));
    } catch (error) {
      const { status, code, message } = toRefusal(error, this.context.log);
      connection.send(encodeFrame({ type: 'refused', requestId, status, code, message }));
    }
  }
}

export function serveSocket(app: FastifyInstance, context: Context): void {
  const clients = new Set<Client>();
  const heartbeat = setInterval(() => clients.forEach((client) => client.beat()), HEARTBEAT_INTERVAL);
  app.addHook('onClose', async () => clearInterval(heartbeat));

  const options = { websocket: true, config: { public: true }, schema: { hide: true } } as const;
  app.get(SOCKET_PATH, options, (socket) => {
    const client = new Client(socket, context);
    clients.add(client);
    socket.on('close', () => clients.delete(client));
  });
}
