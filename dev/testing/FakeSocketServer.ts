import type { ClientFrame, ErrorFrame, ServerFrame } from '@/api';
import type { OpenSocket, TextSocketListener } from '@/utils/textSocket';

import { buildMessage } from './builders/chat';

/** An in-process `/ws`, which echoes each sent message as one from member 1 of group 1. */
export class FakeSocketServer {
  readonly receivedFrames: ClientFrame[] = [];
  attemptCount = 0;
  /** `unreachable` fails connection attempts, and `silent` answers no frame. */
  mode: 'available' | 'unreachable' | 'silent' = 'available';
  /** If set, the reply to every frame. */
  error: Pick<ErrorFrame, 'status' | 'message'> | null = null;
  /** The sequence number and the id of the last echoed message. */
  private lastSequence = 100;
  private readonly listeners = new Set<TextSocketListener>();

  get connectionCount(): number {
    return this.listeners.size;
  }

  readonly openSocket: OpenSocket = (listener) => {
    this.attemptCount += 1;
    this.listeners.add(listener);
    void Promise.resolve().then(() => {
      if (this.mode === 'unreachable') this.dropConnections();
      else if (this.listeners.has(listener)) listener.onOpen();
    });
    return {
      send: (text) => this.handleFrame(JSON.parse(text)),
      close: () => this.listeners.delete(listener),
    };
  };

  sendFrame(frame: ServerFrame): void {
    for (const listener of [...this.listeners]) listener.onText(JSON.stringify(frame));
  }

  dropConnections(): void {
    for (const listener of [...this.listeners]) listener.onClose();
  }

  private handleFrame(frame: ClientFrame): void {
    this.receivedFrames.push(frame);
    if (this.mode === 'silent') return;
    if (this.error) {
      const clientId = frame.type === 'auth' ? null : frame.clientId;
      this.sendFrame({ type: 'error', code: 'error', clientId, ...this.error });
    } else if (frame.type === 'auth') {
      this.sendFrame({ type: 'ready' });
    } else if (frame.type === 'message:report') {
      this.sendFrame({ type: 'ack', clientId: frame.clientId, message: null });
    } else {
      const { threadId, clientId, text } = frame;
      const sender = { id: 1, displayName: 'Ana Ruiz' };
      this.lastSequence += 1;
      const message = buildMessage(this.lastSequence, { threadId, clientId, text, sender });
      this.sendFrame({ type: 'message:new', groupId: 1, message });
      this.sendFrame({ type: 'ack', clientId, message });
    }
  }
}
