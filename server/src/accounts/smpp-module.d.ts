declare module 'smpp' {
  import type { EventEmitter } from 'node:events';

  export interface Pdu {
    command_status: number;
  }

  type Command = (fields: Record<string, string | number | undefined>, onReply: (reply: Pdu) => void) => void;

  interface Session extends EventEmitter {
    bind_transmitter: Command;
    submit_sm: Command;
    unbind(onReply: () => void): void;
    destroy(): void;
  }

  const smpp: { connect(options: { host: string; port?: number; tls: boolean }): Session };
  export default smpp;
}
