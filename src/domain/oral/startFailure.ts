/** Why no sitting was created. None of these uses a sitting. */
export type StartFailure =
  | 'not_subscribed'
  | 'quota_spent'
  | 'sitting_in_progress'
  | 'store_unavailable'
  | 'rate_limited'
  | 'unreachable';
