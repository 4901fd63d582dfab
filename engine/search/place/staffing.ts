import { countBits, NONE, weekOf, type Week } from '../bits';
import { refreshUnit } from '../model/refresh';
import type { Model, Post, Resource } from '../model/types';
import type { Random } from '../random';

const HANDOVERS_PER_POST = 200;
const MOST_HANDOVERS = 30000;
const HANDOVERS_PER_CHANGE = 6;
const RANDOM_HANDOVER = 0.2;

/** The most periods that a teacher could give within `week`. */
function periodsWithin(teacher: Resource, week: Week, perDay: number): number {
  return week
    .map((open, day) =>
      Math.min(
        countBits(open & teacher.available[day]),
        teacher.maxPerDay,
        perDay,
      ),
    )
    .sort((a, b) => b - a)
    .slice(0, teacher.maxDays)
    .reduce((sum, periods) => sum + periods, 0);
}

function runTogether({ unit: a }: Post, { unit: b }: Post): boolean {
  const pins = b.pins;
  return (
    a === b ||
    (pins !== null && !!a.pins?.some((mask, day) => mask & pins[day]))
  );
}

/** Gives every post a teacher, so that nobody has more than their week holds. */
export class Staffing {
  private readonly postsOf: Post[][];
  private readonly capacity: number[] = [];
  /** For each post with a choice, the candidates who could fit it in. */
  private readonly choices = new Map<Post, number[]>();
  private readonly strained = new Set<number>();

  constructor(
    private readonly model: Model,
    private readonly random: Random,
    preferred: Map<Post, number> | null,
  ) {
    this.postsOf = model.school.teachers.map(() => []);
    const open: Post[] = [];
    for (const post of model.posts) {
      if (post.candidates.length === 1) this.move(post, post.candidates[0]);
      if (post.candidates.length > 1) open.push(post);
    }
    if (open.length > 0) this.fill(open, preferred);
    for (const unit of model.units) refreshUnit(model, unit);
  }

  /**
   * Hands a post to someone else, who may pass on others to make room. Returns
   * the posts that changed hands; their units must then be refreshed.
   */
  change(post: Post): Post[] {
    if (!this.choices.has(post)) return [];
    const before = new Map([[post, post.teacher]]);
    this.assign(post, this.successor(post));
    this.relieve(HANDOVERS_PER_CHANGE, before);
    if (this.strained.size > 0) {
      for (const [moved, teacher] of before) this.assign(moved, teacher);
    }
    return [...before.keys()].filter(
      moved => moved.teacher !== before.get(moved),
    );
  }

  /** Takes over a layout's teachers. */
  adopt(teachers: Int32Array): void {
    const changed = this.model.posts.filter(
      post => post.teacher !== teachers[post.index],
    );
    if (changed.length === 0) return;
    for (const post of changed) this.assign(post, teachers[post.index]);
    for (const unit of this.model.units) refreshUnit(this.model, unit);
  }

  private fill(open: Post[], preferred: Map<Post, number> | null): void {
    const { resources, units } = this.model;
    const usable = weekOf().map((_, day) =>
      units.reduce((mask, unit) => mask | unit.alwaysOpen[day], 0),
    );
    for (const teacher of resources.slice(0, this.postsOf.length)) {
      const room = Math.min(
        teacher.maxPerWeek,
        periodsWithin(teacher, usable, Infinity),
      );
      this.capacity.push(Math.max(room, teacher.load));
    }
    open.sort(
      (a, b) =>
        a.candidates.length - b.candidates.length ||
        b.unit.periods - a.unit.periods,
    );
    for (const post of open) {
      const { alwaysOpen, pins, periods, resource } = post.unit;
      const able = post.candidates.filter(
        teacher =>
          periodsWithin(
            resources[teacher],
            alwaysOpen,
            resources[resource].maxPerDay,
          ) >= periods &&
          !pins?.some((mask, day) => mask & ~resources[teacher].available[day]),
      );
      const kept = preferred?.get(post) ?? NONE;
      if (able.length > 1) this.choices.set(post, able);
      else this.assign(post, able[0] ?? post.candidates[0]);
      if (able.includes(kept)) this.assign(post, kept);
    }
    for (const post of this.choices.keys()) {
      if (post.teacher === NONE) this.assign(post, this.leastBusy(post));
    }
    this.relieve(
      Math.min(HANDOVERS_PER_POST * open.length, MOST_HANDOVERS),
      new Map(),
    );
  }

  /** Passes posts on from overloaded teachers, noting in `before` who had them. */
  private relieve(handovers: number, before: Map<Post, number>): void {
    for (let i = 0; i < handovers && this.strained.size > 0; i++) {
      const teacher = this.random.pick([...this.strained]);
      const movable = this.postsOf[teacher].filter(post =>
        this.choices.has(post),
      );
      if (movable.length === 0) continue;
      const colliding = movable.filter(post => this.collides(post, teacher));
      const post = this.random.pick(colliding.length > 0 ? colliding : movable);
      if (!before.has(post)) before.set(post, teacher);
      this.assign(post, this.successor(post));
    }
  }

  private successor(post: Post): number {
    return this.random.fraction() < RANDOM_HANDOVER
      ? this.random.pick(this.choices.get(post)!)
      : this.leastBusy(post);
  }

  private leastBusy(post: Post): number {
    let best = NONE;
    let leastShare = Infinity;
    for (const teacher of this.choices.get(post)!) {
      if (teacher === post.teacher) continue;
      const load = this.model.resources[teacher].load + post.unit.periods;
      const share =
        load / (this.capacity[teacher] + 0.5) +
        Number(this.collides(post, teacher));
      if (share < leastShare) {
        best = teacher;
        leastShare = share;
      }
    }
    return best;
  }

  private collides(post: Post, teacher: number): boolean {
    const { pins, posts } = post.unit;
    return (
      (pins !== null || posts.length > 1) &&
      this.postsOf[teacher].some(
        other => other !== post && runTogether(other, post),
      )
    );
  }

  private assign(post: Post, teacher: number): void {
    const previous = post.teacher;
    this.move(post, teacher);
    if (previous !== NONE) this.review(previous);
    this.review(teacher);
  }

  private review(teacher: number): void {
    const isStrained =
      this.model.resources[teacher].load > this.capacity[teacher] ||
      this.postsOf[teacher].some(post => this.collides(post, teacher));
    if (isStrained) this.strained.add(teacher);
    else this.strained.delete(teacher);
  }

  private move(post: Post, teacher: number): void {
    const { resources } = this.model;
    if (post.teacher !== NONE) {
      const posts = this.postsOf[post.teacher];
      posts.splice(posts.indexOf(post), 1);
      resources[post.teacher].load -= post.unit.periods;
    }
    post.teacher = teacher;
    this.postsOf[teacher].push(post);
    resources[teacher].load += post.unit.periods;
  }
}
