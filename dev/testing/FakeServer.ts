import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorResponse } from '@/api';

/** A method and a path, such as `GET /groups`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface FakeRequest {
  route: string;
  body: Record<string, unknown>;
  params: Record<string, unknown>;
  token: string | undefined;
}

type RequestHandler = (request: FakeRequest) => unknown;

/** A handler throws this to reply with an error status. */
export class HttpError extends Error {
  readonly body: ErrorResponse;

  constructor(
    readonly status: number,
    body: Partial<ErrorResponse> = {},
  ) {
    super(`HTTP ${status}`);
    this.body = { code: 'error', message: `Error ${status}`, ...body };
  }
}

/** Answers the app's HTTP requests in process. A route without a handler is unreachable. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, RequestHandler>();

  setHandler(route: Route, handler: RequestHandler): this {
    this.handlers.set(route, handler);
    return this;
  }

  setReply(route: Route, body: unknown): this {
    return this.setHandler(route, () => body);
  }

  setDelayedReply(route: Route, body: unknown, delayMs: number): this {
    return this.setHandler(
      route,
      () => new Promise((resolve) => setTimeout(resolve, delayMs, body)),
    );
  }

  setError(route: Route, status: number, body?: Partial<ErrorResponse>): this {
    return this.setHandler(route, () => Promise.reject(new HttpError(status, body)));
  }

  listRequests(route: Route): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  /** The axios adapter. */
  async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params ?? {},
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    if (!handler) throw new AxiosError(`No handler for ${request.route}`, AxiosError.ERR_NETWORK);

    const response = { statusText: '', headers: {}, config };
    try {
      return { ...response, status: 200, data: (await handler(request)) ?? null };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const errorResponse = { ...response, status: error.status, data: error.body };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  }
}
