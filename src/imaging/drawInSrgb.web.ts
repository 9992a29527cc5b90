// The browser's surfaces are sRGB already, and convert whatever is drawn on them.
export { drawOffscreen as drawInSrgb } from "@/imaging/canvas"
