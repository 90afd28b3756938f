// A slow query waits this many times its duration before it runs again, which leaves the
// JavaScript thread and the database free for most of a long download.
const IDLE_FACTOR = 3;
const MIN_IDLE_MS = 150;
const MAX_IDLE_MS = 1500;

export interface Observer<T> {
  onResult: (result: T) => void;
  onError: (error: unknown) => void;
}

export interface QueryRun<T> {
  result: T;
  /** Equal for two runs that read the same rows. */
  fingerprint: string;
  durationMs: number;
}

/** Runs the query. It calls `onStart` once no earlier write can follow, and adds the tables that it reads. */
type RunQuery<T> = (
  tableNames: Set<string>,
  onStart: () => void,
) => Promise<QueryRun<T>>;

/** Runs a query again after each commit to a table that it read, and reports changed results. */
export class LiveQuery<T> {
  private readonly tableNames = new Set<string>();
  private fingerprint: string | null = null;
  private isStale = true;
  private isBusy = false;
  private isPaused = false;
  private isStopped = false;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runQuery: RunQuery<T>,
    private readonly observer: Observer<T>,
    private readonly onStop: () => void,
  ) {
    this.refresh();
  }

  handleCommit(writtenTableNames: Set<string>): void {
    if ([...writtenTableNames].some(name => this.tableNames.has(name))) {
      this.isStale = true;
      this.refresh();
    }
  }

  /** A paused query only notes commits, and catches up when it resumes. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.refresh();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.idleTimer);
    this.onStop();
  }

  private refresh() {
    if (this.isStale && !this.isBusy && !this.isPaused && !this.isStopped) {
      void this.run();
    }
  }

  private async run() {
    this.isBusy = true;
    const idleMs = await this.runQuery(
      this.tableNames,
      () => (this.isStale = false),
    ).then(
      queryRun => this.reportResult(queryRun),
      error => this.reportError(error),
    );
    const endIdleTime = () => {
      this.isBusy = false;
      this.refresh();
    };
    if (idleMs >= MIN_IDLE_MS && !this.isStopped) {
      this.idleTimer = setTimeout(endIdleTime, Math.min(idleMs, MAX_IDLE_MS));
    } else {
      endIdleTime();
    }
  }

  /** Returns the time to wait before the next run. */
  private reportResult({result, fingerprint, durationMs}: QueryRun<T>): number {
    if (fingerprint !== this.fingerprint && !this.isStopped) {
      this.fingerprint = fingerprint;
      this.observer.onResult(result);
    }
    return IDLE_FACTOR * durationMs;
  }

  private reportError(error: unknown): number {
    this.fingerprint = null;
    if (!this.isStopped) {
      this.observer.onError(error);
    }
    return 0;
  }
}
