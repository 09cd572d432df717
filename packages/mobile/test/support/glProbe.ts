import type { Page } from "@playwright/test";

type CameraSample = { x: number; y: number; z: number; yaw: number; roll: number };

type GlLog = {
  frameCount: number;
  lastFrameDrawCount: number;
  /** A method of an extension object is listed as "extension.<method>". */
  calledMethods: string[];
  /** One sample for each frame in which the camera moved, read from the `viewMatrix` uniform. */
  cameraSamples: CameraSample[];
};

type ProbedWindow = typeof window & { glLog: GlLog };
type Method = (...parameters: never[]) => unknown;

function wrapGlMethods(): void {
  const log: GlLog = { frameCount: 0, lastFrameDrawCount: 0, calledMethods: [], cameraSamples: [] };
  (window as ProbedWindow).glLog = log;
  const viewMatrixLocations = new Set<unknown>();
  let camera: CameraSample | undefined;
  let drawCount = 0;
  // The shadow map is drawn offscreen from the sun's camera, which moves between day phases.
  let isOffscreen = false;

  function endFrame(): void {
    log.frameCount += 1;
    log.lastFrameDrawCount = drawCount;
    drawCount = 0;
    const hasMoved = JSON.stringify(camera) !== JSON.stringify(log.cameraSamples.at(-1));
    if (camera && hasMoved) log.cameraSamples.push(camera);
  }

  function recordCall(name: string, parameters: unknown[], result: unknown): void {
    if (!log.calledMethods.includes(name)) log.calledMethods.push(name);
    if (/^draw(Arrays|Elements)/.test(name) && drawCount++ === 0) queueMicrotask(endFrame);
    if (name === "getExtension" && result) wrapMethods(Object.getPrototypeOf(result), "extension.");
    if (name === "getUniformLocation" && parameters[1] === "viewMatrix")
      viewMatrixLocations.add(result);
    if (name === "bindFramebuffer") isOffscreen = parameters[1] !== null;
    if (name === "uniformMatrix4fv" && !isOffscreen && viewMatrixLocations.has(parameters[0])) {
      const { m11, m12, m13, m41, m42, m43 } = new DOMMatrix([
        ...(parameters[2] as number[]),
      ]).inverse();
      camera = { x: m41, y: m42, z: m43, yaw: Math.atan2(-m13, m11), roll: Math.asin(m12) };
    }
  }

  function wrapMethods(prototype: object, prefix: string): void {
    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
      if (typeof value !== "function" || name === "constructor") continue;
      (prototype as Record<string, Method>)[name] = function (...parameters) {
        const result = value.apply(this, parameters);
        recordCall(prefix + name, parameters, result);
        return result;
      };
    }
  }

  wrapMethods(WebGL2RenderingContext.prototype, "");
}

/** Records the page's WebGL calls. Call before `openApp`. Returns a function that reads the log. */
export async function installGlProbe(page: Page): Promise<() => Promise<GlLog>> {
  await page.addInitScript(wrapGlMethods);
  return () => page.evaluate(() => (window as ProbedWindow).glLog);
}
