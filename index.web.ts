import "@expo/metro-runtime"
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb"
import canvasKitAddress from "canvaskit-wasm/bin/full/canvaskit.wasm"
import { App } from "expo-router/build/qualified-entry"
import { renderRootComponent } from "expo-router/build/renderRootComponent"

// Skia reads CanvasKit as it is imported, so no screen may load before it.
void LoadSkiaWeb({ locateFile: () => canvasKitAddress }).then(() => renderRootComponent(App))
