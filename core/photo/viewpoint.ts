import type { Frame } from '../model/page';
import type { Point, Size } from './outlines';

/** Where a picture's corner lies on its stage, and how many points each of its pixels takes. */
export interface Viewpoint extends Point {
  scale: number;
}

interface Scene {
  picture: Size;
  stage: Size;
}

const MAX_ZOOM = 8;
/** Closer than this, a few words fill the stage and their surroundings are lost. */
const MAX_ZOOM_UNASKED = 2.5;
const MARGIN = 20;

const fittingScale = ({ picture, stage }: Scene): number =>
  Math.min(stage.width / picture.width, stage.height / picture.height);

const allowedScale = (scale: number, scene: Scene): number =>
  Math.max(fittingScale(scene), Math.min(scale, (MAX_ZOOM * scene.stage.width) / scene.picture.width));

/** The picture covers its stage, or is centred where it can't. */
function settled({ x, y, scale }: Viewpoint, { picture, stage }: Scene): Viewpoint {
  const place = (offset: number, spare: number): number =>
    spare > 0 ? spare / 2 : Math.min(0, Math.max(spare, offset));
  return {
    x: place(x, stage.width - scale * picture.width),
    y: place(y, stage.height - scale * picture.height),
    scale,
  };
}

/** Zooms by `factor`, and carries what was under `from` to `to`. */
export function moved(view: Viewpoint, scene: Scene, from: Point, to: Point, factor = 1): Viewpoint {
  const scale = allowedScale(view.scale * factor, scene);
  const { x, y } = inPicture(view, from);
  return settled({ x: to.x - x * scale, y: to.y - y * scale, scale }, scene);
}

export const inPicture = (view: Viewpoint, { x, y }: Point): Point => ({
  x: (x - view.x) / view.scale,
  y: (y - view.y) / view.scale,
});

/** Has a part of the picture in the middle, as large as fits. */
export function showing({ left, top, width, height }: Frame, scene: Scene): Viewpoint {
  const { picture, stage } = scene;
  const fits = (side: keyof Size, share: number): number => (stage[side] - 2 * MARGIN) / (share * picture[side]);
  const scale = allowedScale(
    Math.min(fits('width', width), fits('height', height), (MAX_ZOOM_UNASKED * stage.width) / picture.width),
    scene,
  );
  const centred = (side: keyof Size, share: number): number => stage[side] / 2 - share * picture[side] * scale;
  return settled({ x: centred('width', left + width / 2), y: centred('height', top + height / 2), scale }, scene);
}
