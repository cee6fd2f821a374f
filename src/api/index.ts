export type { RequestDependencies } from './baseApi';
export { type ApiError, getErrorMessage, isApiError, isRefusal } from './errors';
export * from './eventPages';
export * from './generated';
export { generatedApi as api } from './generated';
export { createHttpClient } from './httpClient';
export { type Cursor, cursorPagingOptions, type Page } from './paging';
export * from './recordPages';
export { type ClientFrame, type ServerFrame, SocketClient } from './SocketClient';
