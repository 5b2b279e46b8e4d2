import type { CheckInResult, Guest } from '@reencuentro/contracts/check-ins';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { checkInByCode, checkInGuest, reloadGuests, undoCheckIn } from '@/store/check-ins';

// Other devices may be checking members in at the same entrance.
const RELOAD_INTERVAL_MS = 15_000;

export type CheckInAttempt = CheckInResult | { outcome: 'failed'; error: unknown };

export type CheckInController = ReturnType<typeof useCheckInController>;

/** The three ways to check a member in, and the outcome of the latest attempt by any of them. */
export function useCheckInController(eventId: string) {
  const [attempt, setAttempt] = useState<CheckInAttempt>();

  useEffect(() => {
    const timer = setInterval(reloadGuests, RELOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function showAttempt(newAttempt: CheckInAttempt) {
    setAttempt(newAttempt);
    void notificationAsync(
      NotificationFeedbackType[newAttempt.outcome === 'checked_in' ? 'Success' : 'Error'],
    );
  }

  function trackRequest(request: Promise<CheckInResult>): Promise<void> {
    // The previous guest's outcome must not pass for this one's.
    setAttempt(undefined);
    return request.then(showAttempt, (error: unknown) => showAttempt({ outcome: 'failed', error }));
  }

  return {
    attempt,
    dismissAttempt: () => setAttempt(undefined),
    submitScannedCode: (code: string) => trackRequest(checkInByCode(eventId, code)),
    /** Rejects on failure, so that the form shows the error beside the typed code. */
    submitTypedCode: (code: string) => checkInByCode(eventId, code).then(showAttempt),
    submitGuest: (guest: Guest) => trackRequest(checkInGuest(guest)),
    admitWalkIn: (guest: Guest) => trackRequest(checkInGuest(guest, { isWalkIn: true })),
    undoEntry: (guest: Guest) => undoCheckIn(guest).then(() => setAttempt(undefined)),
  };
}
