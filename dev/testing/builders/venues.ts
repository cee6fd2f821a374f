import type { VenueResponse } from '@/api';

import { buildEventSummary } from './events';

export function buildVenue(overrides: Partial<VenueResponse> = {}): VenueResponse {
  return { ...buildEventSummary().venue, ...overrides };
}
