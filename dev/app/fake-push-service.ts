import type { PushPermission, PushService } from '@/services/types';
import { linkPaths } from '@reencuentro/contracts/links';
import type { PushContent, PushToken } from '@reencuentro/contracts/notifications';
import Toast from 'react-native-toast-message';

type Handler = (content: PushContent) => void;

interface ScriptedNotification {
  delayMs: number;
  content: PushContent;
}

export const SCRIPTED_NOTIFICATIONS: ScriptedNotification[] = [
  {
    delayMs: 3000,
    content: {
      id: 'scripted-1',
      category: 'connections',
      title: 'Tienes solicitudes de conexión',
      body: 'Toca para verlas.',
      targetRoute: linkPaths.connectionRequests,
    },
  },
  {
    delayMs: 20_000,
    content: {
      id: 'scripted-2',
      category: 'opportunities',
      title: 'Hay empleos nuevos',
      body: 'Toca para verlos.',
      targetRoute: linkPaths.opportunities,
    },
  },
];

/** Emits its script once permission is granted, and displays notifications as tappable toasts. */
export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  isRegistered = false;
  private readonly receiveHandlers = new Set<Handler>();
  private readonly openHandlers = new Set<Handler>();

  constructor(private readonly script: ScriptedNotification[] = []) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = 'granted';
    for (const { delayMs, content } of this.script) {
      setTimeout(() => this.receiveHandlers.forEach((handler) => handler(content)), delayMs);
    }
    return this.permission;
  }

  async register(): Promise<PushToken | null> {
    this.isRegistered = this.permission === 'granted';
    return this.isRegistered ? { token: 'fake-device-token', platform: 'android' } : null;
  }

  async unregister() {
    this.isRegistered = false;
  }

  async displayNotification(content: PushContent) {
    Toast.show({
      text1: `${content.title}. ${content.body}`,
      onPress: () => this.emitOpen(content),
    });
  }

  emitOpen(content: PushContent): void {
    this.openHandlers.forEach((handler) => handler(content));
  }

  onReceive(handler: Handler) {
    this.receiveHandlers.add(handler);
    return () => this.receiveHandlers.delete(handler);
  }

  onOpen(handler: Handler) {
    this.openHandlers.add(handler);
    return () => this.openHandlers.delete(handler);
  }
}
