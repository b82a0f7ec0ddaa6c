import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import {
  DEMO_VIDEOS,
  getClipFileName,
  getThumbnailFileName,
} from '../../server/src/demo/content/videos';
import { renderSlide, renderThumbnail } from './renderFrames';

const OUTPUT_DIRECTORY = new URL('../../server/media/', import.meta.url);
const SLIDE_SECONDS = 6;

/** Encodes PNG `slides` as H.264 Baseline, which every Android phone and iPhone decodes. */
function encodeClip(slides: Buffer[], outputFile: URL): void {
  const ffmpegArguments = [
    ['-y', '-loglevel', 'error'],
    ['-f', 'image2pipe', '-framerate', `1/${SLIDE_SECONDS}`, '-i', '-'],
    ['-vf', 'fps=5,format=yuv420p'],
    ['-c:v', 'libx264', '-profile:v', 'baseline', '-tune', 'stillimage', '-crf', '30'],
    ['-movflags', '+faststart', fileURLToPath(outputFile)],
  ];
  execFileSync('ffmpeg', ffmpegArguments.flat(), { input: Buffer.concat(slides) });
}

for (const { id, coverDrawing, slideDrawings, texts } of DEMO_VIDEOS) {
  await writeFile(
    new URL(getThumbnailFileName(id), OUTPUT_DIRECTORY),
    await renderThumbnail(coverDrawing),
  );

  for (const { lang, title, paragraphs } of texts) {
    const slides = await Promise.all(
      paragraphs.map((caption, index) =>
        renderSlide({
          language: lang,
          title,
          caption,
          drawingName: slideDrawings[index] ?? coverDrawing,
        }),
      ),
    );
    const fileName = getClipFileName(id, lang);
    encodeClip(slides, new URL(fileName, OUTPUT_DIRECTORY));
    console.log(`Wrote ${fileName}`);
  }
}
