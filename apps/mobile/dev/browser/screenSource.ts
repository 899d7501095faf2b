const WIDTH = 390;
const HEIGHT = 844;
const FRAME_RATE = 15;
const BAR_COUNT = 8;

export interface ScreenSource {
  track: MediaStreamTrack;
  close(): void;
}

function drawFrame(context: CanvasRenderingContext2D, elapsedSec: number): void {
  const gradient = context.createLinearGradient(0, 0, WIDTH, HEIGHT);
  gradient.addColorStop(0, 'hsl(235 55% 18%)');
  gradient.addColorStop(1, 'hsl(280 45% 32%)');
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (let index = 0; index < BAR_COUNT; index++) {
    const barHeight = 140 + 90 * Math.sin(3 * elapsedSec + index * 0.7);
    context.fillStyle = `hsl(${170 + index * 36} 90% 75%)`;
    context.beginPath();
    context.roundRect(60 + index * 35, (HEIGHT - barHeight) / 2, 24, barHeight, 12);
    context.fill();
  }
  context.fillStyle = 'white';
  context.font = '600 32px sans-serif';
  context.textAlign = 'center';
  context.fillText(`${elapsedSec.toFixed(1)} s`, WIDTH / 2, HEIGHT - 140);
}

function openAnimatedScreen(): ScreenSource | null {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  const [track] = canvas.captureStream(FRAME_RATE).getVideoTracks();
  if (!context || !track) return null;
  const openedAt = performance.now();
  const frameTimer = setInterval(
    () => drawFrame(context, (performance.now() - openedAt) / 1000),
    1000 / FRAME_RATE
  );
  return { track, close: () => clearInterval(frameTimer) };
}

/**
 * Asks the person at the browser for a screen, and resolves to null if they decline. An automated
 * or mobile browser cannot show that dialog, and gets an animation.
 */
export async function openScreenSource(): Promise<ScreenSource | null> {
  if (navigator.webdriver || !navigator.mediaDevices.getDisplayMedia) return openAnimatedScreen();
  const stream = await navigator.mediaDevices.getDisplayMedia().catch(() => null);
  const track = stream?.getVideoTracks()[0];
  return track ? { track, close: () => track.stop() } : null;
}
