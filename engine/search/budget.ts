/** A run's time. All values are milliseconds on the `performance.now()` clock. */
export class Budget {
  private readonly began = performance.now();
  readonly deadline: number;

  constructor(
    seconds: number,
    private readonly isCancelled: () => boolean = () => false,
  ) {
    this.deadline = this.began + seconds * 1000;
  }

  get spent(): number {
    return performance.now() - this.began;
  }

  get left(): number {
    return this.deadline - performance.now();
  }

  get isOver(): boolean {
    return this.left <= 0 || this.isCancelled();
  }
}
