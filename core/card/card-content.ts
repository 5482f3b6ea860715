import { resolveCourse } from '@/core/course/resolve-course';
import { getHeaderTexts } from '@/core/descriptions/sheet-header';
import { describeControl } from '@/core/descriptions/description-words';
import { hasSymbols } from '@/core/descriptions/symbols';
import { getActiveExercise } from '@/core/exercise/active-exercise';
import type { Translator } from '@/locales/translator';
import type { ControlDescription } from '@/types/control';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { ResolvedCourse, Visit } from '@/types/resolved-course';

/** One visit. An empty string is a value that the visit lacks or that the card must not show. */
export interface CardEntry {
  /** The visit's number, or the neutral letter of a score course with hidden codes. */
  number: string;
  code: string;
  symbols: ControlDescription | null;
  words: string;
  points: string;
  answer: string;
  pins: readonly boolean[] | null;
}

export interface CardContent {
  title: string;
  /** Length, control count and the like. */
  facts: string[];
  /** Time limit and penalty of a score course. */
  scoreRules: string[];
  isKey: boolean;
  isScore: boolean;
  /** True on a blank card too, which then has space for writing the answers. */
  hasAnswers: boolean;
  entries: CardEntry[];
}

/** A blank card's content holds no pattern, answer or hidden code, so no layout can print one. */
export function getCardContent(
  document: MapDocument,
  courseId: string | null,
  isKey: boolean,
  translator: Translator,
): CardContent {
  const resolved = resolveCourse(document, courseId);
  const { course, visits } = resolved;
  const isScore = resolved.mode === 'score';
  const [title = '', ...headerTexts] = getHeaderTexts(document, resolved, translator);
  // Outside its own cell of a description sheet, the climb would read as a second length.
  const headerFacts = isScore ? headerTexts : headerTexts.slice(0, 1);
  const controlCount = translator.t('common.controlCount', { count: visits.length });
  return {
    title,
    facts: [...new Set([controlCount, ...headerFacts])],
    scoreRules: course?.mode === 'score' ? getScoreRules(course, translator) : [],
    isKey,
    isScore,
    hasAnswers: visits.some(({ control }) => control.answer !== ''),
    entries: visits.map((visit) => buildEntry(visit, resolved, isKey, translator)),
  };
}

function buildEntry(
  { control, number, code, participantCode, punch }: Visit,
  resolved: ResolvedCourse,
  isKey: boolean,
  translator: Translator,
): CardEntry {
  const { course, mode, layout } = resolved;
  const hideCodes = course?.hideCodes ?? false;
  const letter = hideCodes ? participantCode : '';
  // In line orienteering, a description would reveal the control's position.
  const isDescribed = isKey || getActiveExercise(resolved)?.kind !== 'line';
  const showSymbols =
    isDescribed && layout.descStyle !== 'words' && hasSymbols(control.description);
  return {
    number: number === null ? letter : String(number),
    code: isKey || !hideCodes ? code : '',
    symbols: showSymbols ? control.description : null,
    words: isDescribed ? describeControl(control, translator) : '',
    points: mode === 'score' && control.points !== null ? String(control.points) : '',
    answer: isKey ? control.answer : '',
    pins: isKey && punch ? punch.pins : null,
  };
}

function getScoreRules(course: Course, { t }: Translator): string[] {
  const { timeLimitMinutes, penaltyPointsPerMinute } = course;
  return [
    ...(timeLimitMinutes ? [t('card.timeLimit', { minutes: timeLimitMinutes })] : []),
    ...(penaltyPointsPerMinute ? [t('card.latePenalty', { count: penaltyPointsPerMinute })] : []),
  ];
}
