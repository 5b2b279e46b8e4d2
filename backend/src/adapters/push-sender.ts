import type { PushContent, PushToken } from '@reencuentro/contracts/notifications';
import { z } from 'zod';

/** FCM's limit for one batch. Gorush's own limit counts messages, of which a request has two at most. */
export const MAX_TOKENS_PER_PUSH = 500;

const GATEWAY_TIMEOUT_MS = 15_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
// APNs reasons and FCM errors for a token that will never work again.
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|not-registered|InvalidRegistration|entity was not found|not a valid FCM registration token/i;

interface PushFailure {
  token: string;
  isTokenInvalid: boolean;
}

export interface PushSender {
  /** Resolves with the tokens that were not reached; rejects when the gateway itself fails. */
  sendPush(content: PushContent, devices: PushToken[]): Promise<PushFailure[]>;
}

// Gorush lists failures only with `core.sync: true`.
const gatewayResponseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string() })).nullish(),
});

// By default Gorush replaces both ends of a logged token with asterisks.
function matchesMaskedToken(token: string, maskedToken: string): boolean {
  return (
    token.length === maskedToken.length &&
    [...maskedToken].every((character, index) => character === '*' || character === token[index])
  );
}

/** Returns null without `PUSH_GATEWAY_URL`; no remote push is sent then. */
export function createGorushSender(settings: {
  PUSH_GATEWAY_URL?: string;
  APP_IDENTIFIER: string;
}): PushSender | null {
  const gatewayUrl = settings.PUSH_GATEWAY_URL;
  if (!gatewayUrl) return null;
  return {
    async sendPush(content, devices) {
      const notifications = Object.entries(GORUSH_PLATFORMS)
        .map(([platformName, platform]) => ({
          platform,
          tokens: devices
            .filter((device) => device.platform === platformName)
            .map(({ token }) => token),
          title: content.title,
          message: content.body,
          sound: 'default',
          // expo-notifications hands the app the `body` key of the custom data.
          data: { body: content },
          // `collapse_id` and `tag` make a retried push replace its first copy.
          ...(platformName === 'ios'
            ? { topic: settings.APP_IDENTIFIER, collapse_id: content.id }
            : { android: { notification: { channel_id: content.category, tag: content.id } } }),
        }))
        .filter(({ tokens }) => tokens.length > 0);

      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`push gateway responded with status ${response.status}`);

      const { logs } = gatewayResponseSchema.parse(await response.json());
      return (logs ?? [])
        .filter(({ type }) => type === 'failed-push')
        .flatMap((log) => {
          const matches = devices.filter(({ token }) => matchesMaskedToken(token, log.token));
          const isTokenInvalid = INVALID_TOKEN_PATTERN.test(log.error);
          // A mask that fits several tokens must not delete a valid one.
          return isTokenInvalid && matches.length > 1
            ? []
            : matches.map(({ token }) => ({ token, isTokenInvalid }));
        });
    },
  };
}
