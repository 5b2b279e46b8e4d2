import type { CSSProperties } from 'react';

interface ShimmerProps {
  width: number;
  height: number;
  shimmerColors: string[];
  style: CSSProperties;
}

function startAnimation(element: HTMLDivElement | null): void {
  element?.animate(
    { backgroundPosition: ['200%', '0%'] },
    { duration: 1200, iterations: Infinity },
  );
}

// In a browser, Animated sets React state on every frame, and each update restarts a pending
// Suspense render: on a slow device a lazy screen would never replace its skeleton.
export function Shimmer({ width, height, shimmerColors, style }: ShimmerProps) {
  const backgroundImage = `linear-gradient(to right, ${shimmerColors.join()})`;
  return (
    <div
      ref={startAnimation}
      style={{ ...style, width, height, backgroundImage, backgroundSize: '200%' }}
    />
  );
}
