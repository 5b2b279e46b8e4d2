import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

/** Small media files made for this project. */
type AssetName =
  // An animation of the match illustration, H.264, 4 s, and its first frame.
  | 'goal.mp4'
  | 'goal-poster.jpg'
  // 64 x 48, rotated to portrait, with a location tag and its index at the end.
  | 'rotated-with-location.mov'
  | 'fragmented-59s.mp4'
  | 'plain-75s.mp4'
  | 'hevc.mp4'
  // 64 x 96, Display P3: the top half is (200, 60, 60) and the bottom half is blue.
  | 'display-p3.heic';

export function getAssetPath(name: AssetName): string {
  return fileURLToPath(new URL(name, import.meta.url));
}

export function readAsset(name: AssetName): Promise<Buffer> {
  return readFile(getAssetPath(name));
}
