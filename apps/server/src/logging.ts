import type { FastifyError, FastifyServerOptions } from 'fastify';

export interface LogSettings {
  level: 'info' | 'error' | 'silent';
  stream: { write(line: string): void };
}

/** Omits the message and other properties: PostgreSQL and SMTP errors quote values and addresses in them. */
function serializeError(error: FastifyError): { type: string; code: string; message: string; stack: string } {
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: error.name, code: error.code, message: '[omitted]', stack: stackFrames.join('\n') };
}

/** A request is logged by its route pattern, without its URL, headers, body or client address. */
export function getLoggerOptions(settings: LogSettings): FastifyServerOptions['logger'] {
  return {
    ...settings,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: serializeError,
    },
  };
}
