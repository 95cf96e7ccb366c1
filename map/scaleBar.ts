import type { UnitSystem } from '../src/types/enums';
import { chooseDistanceStep, formatStepMultiple } from './distanceSteps';

/** MapLibre's ScaleControl measures short imperial distances in feet; hunters range in yards. */
export function updateScaleBar(metersPerPixel: number, units: UnitSystem): void {
  const step = chooseDistanceStep(metersPerPixel, units);
  (document.getElementById('scale-label') as HTMLElement).textContent = formatStepMultiple(step, 1);
  (document.getElementById('scale-bar') as HTMLElement).style.width = `${step.meters / metersPerPixel}px`;
}
