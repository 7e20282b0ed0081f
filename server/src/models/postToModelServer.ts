export interface ModelEndpoint {
  /** Includes the version prefix and no trailing slash, such as `http://models:8080/v1`. */
  baseUrl: string;
  apiKey: string;
  model: string;
  timeoutMs: number;
}

/**
 * Resolves to a successful response, whose body shares the timeout. An error never includes the
 * response body, which can echo the candidate's words.
 */
export async function postToModelServer(
  endpoint: ModelEndpoint,
  path: string,
  body: FormData | Record<string, unknown>,
): Promise<Response> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(`${endpoint.baseUrl}${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${endpoint.apiKey}`,
      ...(isMultipart ? {} : { 'content-type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(endpoint.timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`POST ${path} returned status ${response.status}`);
  }
  return response;
}
