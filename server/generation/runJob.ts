import { GENERATION_LIMIT_SECONDS } from '@chalkweek/contract/api/generation';
import type { Lesson } from '@chalkweek/contract/timetable';
import { movedLessons } from '@chalkweek/engine/search/moved';
import { validate } from '@chalkweek/engine/validate';
import { pause } from '../queue/pause';
import type { runGeneration } from '../search/run';
import type { Services } from '../services';
import { type Claim, claimJob } from './claim';
import type { Candidate } from './jobDraft';
import { SILENCE_LIMIT_SECONDS, withJob } from './jobs';
import { type Progress, recordProgress } from './progress';

export type Generate = typeof runGeneration;

const REPORT_MS = 500;
/** A large draft is stored less often, which keeps its school's lock mostly free. */
const REST_PER_MS_OF_REPORT = 3;
const LONGEST_REST_MS = 5_000;
/** A search that has not answered by then never will. */
const OVERDUE_MS = (GENERATION_LIMIT_SECONDS + 15) * 1000;

export async function runJob(
  services: Services,
  generate: Generate,
  jobId: string,
  shutdown: AbortSignal,
) {
  const claim = await claimJob(services, jobId);
  if (claim) await new Run(services, claim).complete(generate, shutdown);
}

/** A search, and beside it the loop that stores what the search has found. */
class Run {
  private readonly began = performance.now();
  private readonly unwanted = new AbortController();
  /** Cuts a rest short, for the first timetable and for the end. */
  private urgentNews = new AbortController();
  private firstValidMs: number | null = null;
  private best?: Lesson[];
  private reported?: Lesson[];
  private outcome: Progress['outcome'];

  constructor(
    private readonly services: Services,
    private readonly claim: Claim,
  ) {}

  async complete(generate: Generate, shutdown: AbortSignal) {
    const search = this.search(
      generate,
      AbortSignal.any([shutdown, this.unwanted.signal]),
    );
    await this.reportUntilOver();
    this.unwanted.abort();
    await search;
  }

  private elapsedMs() {
    return Math.round(performance.now() - this.began);
  }

  private async search(generate: Generate, signal: AbortSignal) {
    const { job, school, start } = this.claim;
    try {
      const result = await generate(school, {
        seed: job.seed,
        seconds: GENERATION_LIMIT_SECONDS,
        threads: this.services.settings.generationThreads,
        until: job.mode === 'improve' ? 'time-is-up' : 'gains-dry-up',
        start,
        signal,
        onTimetable: ({ lessons }) => this.keep(lessons),
      });
      if (result.status === 'solved') this.keep(result.lessons);
      this.outcome = signal.aborted ? 'interrupted' : result;
    } catch (err) {
      this.services.log.error({ err, jobId: job.id }, 'The search failed');
      this.outcome = 'interrupted';
    }
    this.urgentNews.abort();
  }

  private keep(lessons: Lesson[]) {
    if (!this.best) this.urgentNews.abort();
    this.firstValidMs ??= this.elapsedMs();
    this.best = lessons;
  }

  /** Outlasts a database restart, and gives up when the job counts as abandoned. */
  private async reportUntilOver() {
    let lastHeard = this.elapsedMs();
    for (;;) {
      this.urgentNews = new AbortController();
      const reportBegan = this.elapsedMs();
      try {
        if (!(await this.report())) return;
        lastHeard = this.elapsedMs();
      } catch (err) {
        this.services.log.warn(
          { err },
          'Could not store the progress of a run',
        );
        if (this.elapsedMs() - lastHeard > SILENCE_LIMIT_SECONDS * 1000) return;
      }
      const rest = (this.elapsedMs() - reportBegan) * REST_PER_MS_OF_REPORT;
      await pause(
        Math.min(Math.max(rest, REPORT_MS), LONGEST_REST_MS),
        this.urgentNews.signal,
      );
    }
  }

  private async report() {
    if (this.elapsedMs() > OVERDUE_MS) this.outcome ??= 'interrupted';
    const { best, outcome } = this;
    const share = this.elapsedMs() / (GENERATION_LIMIT_SECONDS * 1000);
    const progress = {
      percent: Math.min(99, Math.floor(share * 100) + 1),
      candidate:
        best && best !== this.reported ? this.validated(best) : undefined,
      outcome,
    };
    const goOn = await withJob(this.services.db, this.claim.job, (tx, job) =>
      recordProgress(tx, job, progress),
    );
    this.reported = best;
    return goOn;
  }

  private validated(lessons: Lesson[]): Candidate | undefined {
    const { job, school, start } = this.claim;
    const { violations, score } = validate(school, lessons);
    if (violations.length > 0) {
      this.services.log.error(
        { jobId: job.id, seed: job.seed, rule: violations[0].rule },
        'The validator refused a generated timetable',
      );
      return undefined;
    }
    const moved =
      start?.mode === 'repair'
        ? movedLessons(start.lessons, lessons)
        : undefined;
    return {
      lessons,
      report: { score, firstValidMs: this.firstValidMs, moved },
    };
  }
}
