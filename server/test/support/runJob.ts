import type { Job } from '../../src/jobs/jobRunner';

/** Runs `job` once. Unlike the job runner, this rejects when the job fails. */
export function runJob(job: Job) {
  return job.run(new AbortController().signal);
}
