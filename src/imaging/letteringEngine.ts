// See the browser's twin, where Skia can't reach the system's fonts.
export { layOutParagraph as layOutText } from "@/imaging/letteringLayout"
