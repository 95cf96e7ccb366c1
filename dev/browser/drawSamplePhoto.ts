import { ICON_PATHS } from '../../src/data/iconPaths.generated';
import { getSpeciesProfile } from '../../src/domain/species';
import { SAMPLE_PHOTO_SIZE } from '../sampleJournal/createSampleJournal';
import { createSeededRandom } from '../sampleJournal/seededRandom';

const RIDGE_COUNT = 5;

/** Draws ridges at dawn, with the silhouette of `species` when given. */
export function drawSamplePhoto(seed: string, species: string | null): Promise<Blob> {
  const { width, height } = SAMPLE_PHOTO_SIZE;
  const random = createSeededRandom(seed);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;

  const sky = context.createLinearGradient(0, 0, 0, height * 0.6);
  sky.addColorStop(0, `hsl(${random.drawInteger(195, 225)} 28% 42%)`);
  sky.addColorStop(1, `hsl(${random.drawInteger(24, 44)} 85% 72%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);

  for (let ridgeIndex = 0; ridgeIndex < RIDGE_COUNT; ridgeIndex += 1) {
    const phase = random.drawInteger(0, 100);
    const amplitude = (RIDGE_COUNT - ridgeIndex) * 9;
    context.beginPath();
    context.moveTo(0, height);
    for (let x = 0; x <= width; x += 5) {
      context.lineTo(
        x,
        440 +
          ridgeIndex * 80 +
          amplitude * Math.sin(x / 190 + phase) -
          random.drawInteger(0, 3 + ridgeIndex * 4),
      );
    }
    context.lineTo(width, height);
    context.fillStyle = `hsl(${45 + ridgeIndex * 13} 22% ${58 - ridgeIndex * 12}%)`;
    context.fill();
  }

  if (species) {
    const { path, viewBoxSize } = ICON_PATHS[getSpeciesProfile(species).icon];
    context.setTransform(440 / viewBoxSize, 0, 0, 440 / viewBoxSize, 380, 340);
    context.fill(new Path2D(path));
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}
