import { ApiError } from '../apiError';
import type { ApiServer } from './apiServer';

/** Matches an escaped backslash, a surrogate pair, or half of a pair, which it captures. */
const SURROGATE_ESCAPE_PATTERN = /\\\\|\\ud[89ab]\w\w\\ud[c-f]\w\w|(\\ud[89a-f][\da-f]{2})/gi;

/** Accepts JSON, and an empty body of any content type, which many clients set on every request. */
export function registerBodyParsers(server: ApiServer): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();

  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null);
      else void parseJson(request, replaceLoneSurrogates(body), done);
    },
  );

  server.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0 || request.is404) done(null);
    else done(new ApiError('unsupported_media_type', 'content-type: expected application/json'));
  });
}

/** A text field that cuts an emoji in two leaves a lone surrogate, which MySQL's JSON refuses. */
function replaceLoneSurrogates(json: string): string {
  return json.replace(SURROGATE_ESCAPE_PATTERN, (escape, loneSurrogate) =>
    loneSurrogate ? '\uFFFD' : escape,
  );
}
