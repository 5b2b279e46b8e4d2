import { create } from 'zustand';

interface PlaybackState {
  /** The one player that is mounted; a post may have a card on two screens. */
  playerId?: string;
  postId?: string;
  isPaused?: boolean;
}

export const usePlaybackStore = create<PlaybackState>(() => ({}));

export function pauseVideo(): void {
  usePlaybackStore.setState({ isPaused: true });
}
