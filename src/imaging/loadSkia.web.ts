import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb"
import canvasKitAddress from "canvaskit-wasm/bin/full/canvaskit.wasm"

export const isSkiaLoaded = (): boolean => "CanvasKit" in globalThis

let loading: Promise<void> | undefined

/**
 * In the browser Skia is 8 MB of WebAssembly, which the wall doesn't wait for. Nothing may use Skia's module before
 * this resolves: SkiaGate sees to that for screens, and waitingForSkia for services.
 */
export const loadSkia = (): Promise<void> => (loading ??= LoadSkiaWeb({ locateFile: () => canvasKitAddress }))
