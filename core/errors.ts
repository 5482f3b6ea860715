import type { MessageKey, MessageParams, Translator } from '@/locales/translator';

/** An error whose cause can be explained to the user in their language. */
export class UserFacingError extends Error {
  constructor(
    readonly messageKey: MessageKey,
    readonly params: MessageParams = {},
    options?: ErrorOptions,
  ) {
    super(`${messageKey} ${JSON.stringify(params)}`, options);
    this.name = 'UserFacingError';
  }
}

export function describeError(
  error: unknown,
  { t }: Translator,
  fallbackKey: MessageKey = 'common.unexpectedError',
): string {
  return error instanceof UserFacingError ? t(error.messageKey, error.params) : t(fallbackKey);
}
