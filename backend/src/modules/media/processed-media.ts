import type { MediaKind, MediaSize } from '@reencuentro/contracts/media';

export interface ProcessedMedia {
  kind: MediaKind;
  width: number;
  height: number;
  thumbhash: string | null;
  files: { size: MediaSize; filePath: string; byteCount: number }[];
}
