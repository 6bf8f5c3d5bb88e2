import type {Context} from './context';

/** Every process runs every job, so a job claims its rows before it acts on them. */
export interface Job {
  name: string;
  everyMs: number;
  run: (ctx: Context) => Promise<void>;
}

/** Runs one job never twice at once; a wake during a run asks for one more. */
function runnerFor(ctx: Context, job: Job) {
  let running = Promise.resolve();
  let isQueued = false;
  const wake = () => {
    if (!isQueued) {
      isQueued = true;
      running = running.then(() => {
        isQueued = false;
        return job
          .run(ctx)
          .catch((err: unknown) => ctx.log.error({err, job: job.name}, 'Job failed'));
      });
    }
  };
  return {wake, timer: setInterval(wake, job.everyMs), idle: () => running};
}

export function startJobs(ctx: Context, jobs: Job[]) {
  const runners = new Map(jobs.map(job => [job.name, runnerFor(ctx, job)]));
  return {
    wake: (name: string) => runners.get(name)?.wake(),
    async stop() {
      const stopping = [...runners.values()];
      runners.clear();
      stopping.forEach(runner => clearInterval(runner.timer));
      await Promise.all(stopping.map(runner => runner.idle()));
    },
  };
}

/** Stands for the jobs until they start. */
export const idleJobs: ReturnType<typeof startJobs> = {wake: () => {}, stop: async () => {}};
