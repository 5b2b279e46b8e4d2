import { credentialEndpoints } from '@reencuentro/contracts/credentials';
import { useEffect, useState } from 'react';

import { callApi } from '@/api/client';

const TICK_INTERVAL_MS = 250;
const RETRY_DELAY_MS = 5000;
// An expired code still verifies, so it stays on screen this long while the next one loads.
const MAX_OVERDUE_MS = 5000;

interface LiveCodeState {
  /** Undefined while loading and after a failure. */
  code?: string;
  remainingMs: number;
  hasFailed?: boolean;
}

/**
 * Returns a function that gives the time left. It measures only elapsed time, so a wrong clock does
 * not matter, and on two clocks: the monotonic one stops during sleep, the other can be set back.
 */
function startCountdown(durationMs: number): () => number {
  const [wallStart, monotonicStart] = [Date.now(), performance.now()];
  return () => durationMs - Math.max(Date.now() - wallStart, performance.now() - monotonicStart);
}

/** The current code and its countdown. It is never cached, and is fetched again when it expires. */
export function useLiveCode(): LiveCodeState {
  const [state, setState] = useState<LiveCodeState>({ remainingMs: 0 });

  useEffect(() => {
    let current: LiveCodeState = { remainingMs: 0 };
    let getRemainingMs = startCountdown(0);
    let isFetching = false;

    async function fetchCode() {
      isFetching = true;
      current = await callApi(credentialEndpoints.getCredentialCode).catch(() => ({
        remainingMs: RETRY_DELAY_MS,
        hasFailed: true,
      }));
      getRemainingMs = startCountdown(current.remainingMs);
      isFetching = false;
      setState(current);
    }

    function updateCountdown() {
      const remainingMs = getRemainingMs();
      if (remainingMs <= 0 && !isFetching) void fetchCode();
      setState({
        ...current,
        code: remainingMs > -MAX_OVERDUE_MS ? current.code : undefined,
        remainingMs: Math.max(remainingMs, 0),
      });
    }

    void fetchCode();
    const timer = setInterval(updateCountdown, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return state;
}
