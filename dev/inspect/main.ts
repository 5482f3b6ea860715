import { describeError, UserFacingError } from '@/core/errors';
import { createTranslator } from '@/locales/translator';

import { runInspect } from './inspect';

const translator = createTranslator('en');

runInspect(process.argv.slice(2), translator).then(
  ({ text, warnings = [] }) => {
    console.log(text);
    for (const warning of warnings) console.error(warning);
  },
  (error: Error) => {
    console.error(
      error instanceof UserFacingError ? describeError(error, translator) : error.message,
    );
    process.exitCode = 1;
  },
);
