import { once } from 'node:events';

import { SOCKET_PATH, type FrameOf, type WireFrame } from '@safety/core/live/frames';
import { WebSocket } from 'ws';

const PATIENCE = 10_000;

/** A client's end of the socket, which keeps every frame. */
export class TestSocket {
  readonly frames: WireFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  /** From `ready`. */
  cursor = 0;
  private readonly taken = new Set<WireFrame>();
  private lastRequestId = 0;

  private constructor(readonly raw: WebSocket) {
    raw.on('message', (data) => this.frames.push(JSON.parse(data.toString()) as WireFrame));
    raw.on('error', () => {});
    this.closed = new Promise((resolve) => raw.on('close', resolve));
  }

  static async open(serverUrl: string): Promise<TestSocket> {
    const socket = new TestSocket(new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH));
    await once(socket.raw, 'open');
    return socket;
  }

  static async signedIn(serverUrl: string, token: string, cursor?: number): Promise<TestSocket> {
    const socket = await TestSocket.open(serverUrl);
    socket.send({ type: 'hello', token, cursor });
    socket.cursor = (await socket.next('ready')).cursor;
    return socket;
  }

  send(frame: object): void {
    this.raw.send(JSON.stringify(frame));
  }

  /** Resolves with the `ack` or `refused`. */
  request(frame: object): Promise<WireFrame> {
    const requestId = ++this.lastRequestId;
    this.send({ ...frame, requestId });
    return this.take((answer) => 'requestId' in answer && answer.requestId === requestId);
  }

  all<Type extends WireFrame['type']>(type: Type): FrameOf<WireFrame, Type>[] {
    return this.frames.filter((frame): frame is FrameOf<WireFrame, Type> => frame.type === type);
  }

  /** The oldest frame of a type that `next` has not yet returned. */
  next<Type extends WireFrame['type']>(type: Type): Promise<FrameOf<WireFrame, Type>> {
    return this.take((frame) => frame.type === type) as Promise<FrameOf<WireFrame, Type>>;
  }

  private async take(wanted: (frame: WireFrame) => boolean): Promise<WireFrame> {
    const signal = AbortSignal.timeout(PATIENCE);
    for (;;) {
      const frame = this.frames.find((candidate) => !this.taken.has(candidate) && wanted(candidate));
      if (frame) {
        this.taken.add(frame);
        return frame;
      }
      await once(this.raw, 'message', { signal });
    }
  }

  async close(): Promise<void> {
    this.raw.close();
    await this.closed;
  }
}
