import type { Surface } from "canvaskit-wasm";
import wasmUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";

const surfaces = new WeakMap<HTMLCanvasElement, Surface>();

/**
 * Draws on the processor. Chromium blanks the oldest of more than 16 WebGL
 * canvases, and opening a context costs far more than these drawings do.
 */
function makeSoftwareSurface(canvas: HTMLCanvasElement): Surface | null {
  // Claims the canvas, so that Skia's later request for WebGL gets nothing.
  canvas.getContext("2d");
  // A canvas on a hidden tab measures 0, which Skia refuses.
  canvas.width ||= 1;
  canvas.height ||= 1;
  surfaces.get(canvas)?.delete();
  const surface = CanvasKit.MakeSWCanvasSurface(canvas);
  if (!surface) return null;

  // Skia ends a surface with `delete`, but only `dispose` frees its pixels.
  const ownDelete = surface.delete;
  surface.delete = () => {
    surface.delete = ownDelete;
    surfaces.delete(canvas);
    surface.dispose();
  };
  surfaces.set(canvas, surface);
  return surface;
}

export async function loadSkia(): Promise<void> {
  const { LoadSkiaWeb } =
    await import("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb");
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  CanvasKit.MakeWebGLCanvasSurface = (canvas) =>
    makeSoftwareSurface(canvas as HTMLCanvasElement);
}
