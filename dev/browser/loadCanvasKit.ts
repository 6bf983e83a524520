interface CanvasKitGlobals {
  CanvasKitInit: (options: { locateFile: (fileName: string) => string }) => Promise<unknown>;
  CanvasKit: unknown;
}

/** Skia reads `globalThis.CanvasKit` when it is imported, so this must finish first. */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit.js';
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Failed to load ${script.src}.`));
    document.head.append(script);
  });
  const globals = globalThis as unknown as CanvasKitGlobals;
  globals.CanvasKit = await globals.CanvasKitInit({ locateFile: (fileName) => `/${fileName}` });
}
