-- When each worker pool last reported that it was running jobs.
CREATE UNLOGGED TABLE job_heartbeats (
  worker_id text PRIMARY KEY,
  seen_at timestamptz NOT NULL DEFAULT now()
);
