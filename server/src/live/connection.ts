import type { WireFrame } from '@safety/core/live/frames';
import type { WebSocket } from 'ws';

import type { Session } from '../accounts/sessions';

/** A client this far behind is dropped; it catches up from its cursor when it returns. */
const MAX_UNSENT_BYTES = 1024 * 1024;

/** A frame serialized once, for many sockets. */
export interface EncodedFrame {
  data: Buffer;
  cursor: number | undefined;
}

export function encodeFrame(frame: WireFrame): EncodedFrame {
  return { data: Buffer.from(JSON.stringify(frame)), cursor: frame.cursor };
}

/** One signed-in socket. */
export class Connection {
  readonly userId: string;
  readonly sessionId: string;
  /** Live frames wait here until the missed ones have gone out. */
  private held: EncodedFrame[] | undefined = [];

  constructor(
    private readonly socket: WebSocket,
    session: Session,
  ) {
    this.userId = session.userId;
    this.sessionId = session.sessionId;
  }

  send(frame: EncodedFrame): void {
    if (this.held) this.held.push(frame);
    else if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.write(frame);
  }

  /** Sends what was missed up to `cursor`, then `ready`, then what happened meanwhile. */
  goLive(missed: WireFrame[], cursor: number): void {
    const newer = (this.held ?? []).filter((frame) => frame.cursor === undefined || frame.cursor > cursor);
    this.held = undefined;
    const caughtUp = [...missed, { type: 'ready', cursor } as const].map(encodeFrame);
    for (const frame of [...caughtUp, ...newer]) this.write(frame);
  }

  close(code: number): void {
    this.socket.close(code);
  }

  private write(frame: EncodedFrame): void {
    this.socket.send(frame.data, { binary: false });
  }
}
