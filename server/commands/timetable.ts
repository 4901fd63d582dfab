import { Command, InvalidArgumentError } from 'commander';
import { t } from '@chalkweek/contract/words';
import { generate } from '@chalkweek/engine/generate';
import { describeViolation } from '@chalkweek/engine/rules/describe';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { validate } from '@chalkweek/engine/validate';
import { bestResult } from '../search/bestResult';
import { runGeneration, type RunOptions } from '../search/run';
import { readLessons, readSchool, UnreadableFile } from './timetableFiles';

const BROKEN_RULES = 1;
const BAD_INPUT = 2;

interface GenerateFlags {
  seed: number;
  seconds: number;
  threads: number;
  firstValid?: boolean;
  from?: string;
}

const wholeNumber = (least: number, most: number) => (text: string) => {
  const value = Number(text);
  if (Number.isInteger(value) && value >= least && value <= most) return value;
  throw new InvalidArgumentError(t('command.wholeNumber', { least, most }));
};

function positiveNumber(text: string) {
  const value = Number(text);
  if (Number.isFinite(value) && value > 0) return value;
  throw new InvalidArgumentError(t('command.positive'));
}

async function printTimetable(
  path: string,
  { firstValid, from, ...budget }: GenerateFlags,
) {
  const school = readSchool(path);
  const lessons = from ? readLessons(from) : undefined;
  const options: RunOptions = {
    ...budget,
    until: firstValid ? 'first-valid' : 'time-is-up',
    start: lessons && { mode: 'repair', lessons },
  };
  // Nothing else needs this thread, and starting another takes longer than most searches.
  const result =
    options.threads === 1
      ? bestResult(school, [generate(school, options)], lessons)
      : await runGeneration(school, options);
  console.log(JSON.stringify(result));
}

function printVerdict(schoolPath: string, resultPath: string) {
  const school = readSchool(schoolPath);
  const verdict = validate(school, readLessons(resultPath));
  const index = indexSchool(school);
  const violations = verdict.violations.map(found => ({
    ...found,
    key: undefined,
    message: describeViolation(index, found),
  }));
  console.log(JSON.stringify({ violations, score: verdict.score }));
  if (violations.length > 0) process.exitCode = BROKEN_RULES;
}

const program = new Command('timetable').exitOverride(({ exitCode }) =>
  process.exit(exitCode && BAD_INPUT),
);

program
  .command('generate')
  .description(t('command.generate'))
  .argument('<school>', t('command.school'))
  .option('--seed <n>', t('command.seed'), wholeNumber(0, 2 ** 32 - 1), 1)
  .option('--seconds <s>', t('command.seconds'), positiveNumber, 10)
  .option('--threads <n>', t('command.threads'), wholeNumber(1, 64), 1)
  .option('--first-valid', t('command.firstValid'))
  .option('--from <result>', t('command.from'))
  .action(printTimetable);

program
  .command('validate')
  .description(t('command.validate'))
  .argument('<school>', t('command.school'))
  .argument('<result>', t('command.result'))
  .action(printVerdict);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof UnreadableFile)) throw error;
  program.error(error.message);
}
