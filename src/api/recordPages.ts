import {
  generatedApi,
  type GetRecordApiArg,
  type PlayedMatchPage,
  type PlayerRecord,
} from './generated';
import { type Cursor, cursorPagingOptions } from './paging';

export type RecordSummary = Omit<PlayerRecord, 'matches'>;

/** A page of a member's match history. Only the first page has `summary`. */
export type RecordPage = PlayedMatchPage & { summary?: RecordSummary };

function convertToPage(response: PlayerRecord | PlayedMatchPage): RecordPage {
  if (!('matches' in response)) return response;
  const { matches, ...summary } = response;
  return { ...matches, summary };
}

export const { useListRecordPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listRecordPages: build.infiniteQuery<RecordPage, GetRecordApiArg, Cursor>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: { memberId }, pageParam: cursor }) =>
        cursor === null
          ? { url: `/members/${memberId}/record` }
          : { url: `/members/${memberId}/matches`, params: { cursor } },
      transformResponse: convertToPage,
    }),
  }),
});
