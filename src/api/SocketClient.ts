import type { OpenSocket, TextSocket } from '@/utils/textSocket';

import { type ApiError, unreachableError } from './errors';
import type { AckFrame, AuthFrame, SocketProtocol } from './generated';
import { requestTimeoutMs } from './httpClient';

export type ClientFrame = SocketProtocol['clientFrame'];
export type ServerFrame = SocketProtocol['serverFrame'];

interface FrameListener {
  onFrame: (frame: ServerFrame) => void;
  onDisconnect: () => void;
}

interface PendingRequest {
  resolve: (frame: AckFrame) => void;
  reject: (error: ApiError) => void;
}

interface Connection extends FrameListener {
  socket: TextSocket;
  isReady: boolean;
  readyTimer: ReturnType<typeof setTimeout>;
}

/** Speaks the `/ws` protocol over one connection at a time. The caller decides when to reconnect. */
export class SocketClient {
  private connection: Connection | null = null;
  private readonly pendingRequests = new Map<string, PendingRequest>();

  constructor(private readonly openSocket: OpenSocket) {}

  get isReady(): boolean {
    return this.connection?.isReady ?? false;
  }

  connect(token: string, listener: FrameListener): void {
    const socket = this.openSocket({
      onOpen: () => this.sendFrame({ type: 'auth', token }),
      onText: (text) => this.handleFrame(JSON.parse(text)),
      onClose: () => this.disconnect(),
    });
    this.connection = { ...listener, socket, isReady: false, readyTimer: this.startTimeout() };
  }

  disconnect(): void {
    const { connection } = this;
    if (!connection) return;
    this.connection = null;
    clearTimeout(connection.readyTimer);
    connection.socket.close();
    this.pendingRequests.forEach(({ reject }) => reject(unreachableError));
    connection.onDisconnect();
  }

  /** Requires `isReady`. Rejects with an ApiError, as an HTTP request does. */
  async sendRequest(frame: Exclude<ClientFrame, AuthFrame>): Promise<AckFrame> {
    const timer = this.startTimeout();
    try {
      return await new Promise((resolve, reject) => {
        this.pendingRequests.set(frame.clientId, { resolve, reject });
        this.sendFrame(frame);
      });
    } finally {
      clearTimeout(timer);
      this.pendingRequests.delete(frame.clientId);
    }
  }

  /** A half-open connection reports no error, so a missing reply is the only sign of one. */
  private startTimeout(): ReturnType<typeof setTimeout> {
    return setTimeout(() => this.disconnect(), requestTimeoutMs);
  }

  private sendFrame(frame: ClientFrame): void {
    this.connection?.socket.send(JSON.stringify(frame));
  }

  private handleFrame(frame: ServerFrame): void {
    const { connection } = this;
    if (!connection) return;
    if (frame.type === 'ready') {
      connection.isReady = true;
      clearTimeout(connection.readyTimer);
    } else if (frame.type === 'ack') {
      this.pendingRequests.get(frame.clientId)?.resolve(frame);
    } else if (frame.type === 'error' && frame.clientId !== null) {
      this.pendingRequests.get(frame.clientId)?.reject(frame);
    }
    connection.onFrame(frame);
  }
}
