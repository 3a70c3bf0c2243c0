import { expect, type Page } from '@playwright/test';
import { pickFile } from './files';
import { getButton, pressButton } from './pressButton';

/** The least output peak that shows that the fake microphone's speech was played. */
export const MIN_SPEECH_PEAK = 0.05;

export async function waitForTakeDuration(page: Page, secondCount: number) {
  // The timer reads `0:07.4`.
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).slice(2));
  await expect
    .poll(readSeconds, { intervals: [100], timeout: (secondCount + 15) * 1000 })
    .toBeGreaterThanOrEqual(secondCount);
}

/** Presses `buttonName`, records the fake microphone's speech, and stops. */
export async function recordTake(page: Page, buttonName: string, secondCount = 2) {
  await getButton(page, buttonName).last().click();
  await waitForTakeDuration(page, secondCount);
  await pressButton(page, 'Stop recording');
  await expect(getButton(page, 'Keep')).toBeVisible();
}

export async function attachFixture(page: Page, fileName: string) {
  await pickFile(page, 'Attach a recording', `test/fixtures/audio/${fileName}`);
}

export async function dragSlider(page: Page, name: string | RegExp, distance: number) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const box = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}

interface AudioOutput {
  uri: string;
  startSeconds: number;
  endSeconds: number;
  durationSeconds: number;
  /** The loudest sample that reached the output, from 0 to 1. */
  peak: number;
}

/** Presses a play button, and measures the audio element's output until it pauses. */
export async function measurePlayback(page: Page, buttonName: string | RegExp) {
  const measurement = await page.evaluateHandle(() => ({
    output: new Promise<AudioOutput>((resolve) => {
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        HTMLMediaElement.prototype.play = play;
        const context = new AudioContext();
        const analyser = new AnalyserNode(context, { fftSize: 32_768 });
        context.createMediaElementSource(this).connect(analyser).connect(context.destination);
        const samples = new Float32Array(analyser.fftSize);
        const startSeconds = this.currentTime;
        let peak = 0;
        const meterTimer = setInterval(() => {
          analyser.getFloatTimeDomainData(samples);
          peak = samples.reduce((maximum, sample) => Math.max(maximum, sample), peak);
        }, 100);
        this.addEventListener('pause', () => {
          clearInterval(meterTimer);
          const { src: uri, currentTime: endSeconds, duration: durationSeconds } = this;
          resolve({ uri, startSeconds, endSeconds, durationSeconds, peak });
        });
        return play.call(this);
      };
    }),
  }));
  await pressButton(page, buttonName);
  return measurement.evaluate(({ output }) => output);
}
