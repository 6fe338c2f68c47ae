import { setTimeout } from 'node:timers/promises';

export interface SparqlOptions {
  endpointUrl: string;
  /** An email address or URL, which Wikimedia requires in the User-Agent header. */
  contact: string;
  /** The delay before a retry if the response has no Retry-After header. */
  retryDelayMs: number;
}

const MAX_ATTEMPT_COUNT = 4;
/** The service cancels a query after 60 seconds. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Returns the parsed JSON result. Retries after throttling and server errors. */
export async function runSparqlQuery(query: string, options: SparqlOptions): Promise<unknown> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    const response = await fetch(options.endpointUrl, {
      method: 'POST',
      headers: {
        Accept: 'application/sparql-results+json',
        'User-Agent': `ConcertHistoryGazetteer/1.0 (${options.contact})`,
      },
      body: new URLSearchParams({ query }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response.json();

    await response.body?.cancel();
    const isTransient = response.status === 429 || response.status >= 500;
    if (!isTransient || attemptNumber === MAX_ATTEMPT_COUNT) {
      throw new Error(
        `SPARQL request to endpointUrl=${options.endpointUrl} failed with status=${response.status}`,
      );
    }
    const retryAfterSeconds = Number.parseInt(response.headers.get('Retry-After') ?? '', 10);
    await setTimeout(Number.isNaN(retryAfterSeconds) ? options.retryDelayMs : retryAfterSeconds * 1000);
  }
}
