import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import loadCanvasKit, { type Canvas, type CanvasKit, type Paint } from 'canvaskit-wasm';

import { themes } from '@/look/colors';
import { drawableOf, LOOKS } from '@/platform/liveDisplay/looks';

import { projectPath } from '../paths';
import { MARK, MARK_SIZE } from './mark';

interface Icon {
  sizePx: number;
  /** How much of the side the mark takes. */
  share: number;
  ink: string;
  accent?: string;
  ground?: string;
}

const GLYPH_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
/** 24 points on the densest Android screen. */
const STATUS_BAR_PX = 96;
/** A launcher may mask all but a circle of 61% of an adaptive icon. */
const ADAPTIVE_SHARE = 0.44;
/** Of a web app's icon, it leaves a circle of 80%. */
const MASKABLE_SHARE = 0.66;

const { light, dark } = themes;
const { ground, ink } = light.tones.safe;
const accent = light.tones.watch.ground;

const ICONS: Record<string, Icon> = {
  icon: { sizePx: 1024, share: 0.7, ground, ink, accent },
  'icon-dark': { sizePx: 1024, share: 0.7, ink: dark.marks.safe, accent },
  'icon-tinted': { sizePx: 1024, share: 0.7, ground: '#000000', ink },
  adaptive: { sizePx: 1024, share: ADAPTIVE_SHARE, ink, accent },
  monochrome: { sizePx: 1024, share: ADAPTIVE_SHARE, ink },
  splash: { sizePx: 640, share: 0.8, ink: light.tones.plain.ink },
  'splash-dark': { sizePx: 640, share: 0.8, ink: dark.tones.plain.ink },
  favicon: { sizePx: 96, share: 0.84, ground, ink, accent },
  'web-192': { sizePx: 192, share: MASKABLE_SHARE, ground, ink, accent },
  'web-512': { sizePx: 512, share: MASKABLE_SHARE, ground, ink, accent },
  notification: { sizePx: STATUS_BAR_PX, share: 0.96, ink },
};

function paintOf(kit: CanvasKit, color: string, strokeWidth?: number): Paint {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(kit.parseColorString(color));
  if (strokeWidth) {
    paint.setStyle(kit.PaintStyle.Stroke);
    paint.setStrokeCap(kit.StrokeCap.Round);
    paint.setStrokeWidth(strokeWidth);
  }
  return paint;
}

function drawMark(kit: CanvasKit, canvas: Canvas, icon: Icon): void {
  const marginPx = (icon.sizePx * (1 - icon.share)) / 2;
  const scale = (icon.sizePx * icon.share) / MARK_SIZE;
  if (icon.ground) canvas.clear(kit.parseColorString(icon.ground));
  canvas.translate(marginPx, marginPx);
  canvas.scale(scale, scale);
  for (const stroke of MARK) {
    const path = kit.Path.MakeFromSVGString(stroke.path);
    if (!path) throw new Error(`Not a path: ${stroke.path}`);
    const color = stroke.isAccent ? (icon.accent ?? icon.ink) : icon.ink;
    canvas.drawPath(path, paintOf(kit, color, stroke.width));
  }
}

function writePng(
  kit: CanvasKit,
  name: string,
  sizePx: number,
  draw: (canvas: Canvas) => void,
): void {
  const surface = kit.MakeSurface(sizePx, sizePx);
  if (surface) draw(surface.getCanvas());
  const png = surface?.makeImageSnapshot().encodeToBytes();
  if (!png) throw new Error(`Could not draw ${name}.`);
  writeFileSync(projectPath('assets/icons', `${name}.png`), png);
}

function buildIcons(kit: CanvasKit): void {
  mkdirSync(projectPath('assets/icons'), { recursive: true });
  for (const [name, icon] of Object.entries(ICONS)) {
    writePng(kit, name, icon.sizePx, (canvas) => drawMark(kit, canvas, icon));
  }

  const fontFile = new Uint8Array(readFileSync(require.resolve(GLYPH_FONT)));
  const font = new kit.Font(kit.Typeface.MakeTypefaceFromData(fontFile.buffer), STATUS_BAR_PX);
  for (const [status, { glyph }] of Object.entries(LOOKS)) {
    writePng(kit, drawableOf(status), STATUS_BAR_PX, (canvas) =>
      canvas.drawText(
        String.fromCodePoint(glyphs[glyph]),
        0,
        STATUS_BAR_PX,
        paintOf(kit, ink),
        font,
      ),
    );
  }
}

void loadCanvasKit().then(buildIcons);
