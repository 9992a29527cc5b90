export const SOURCE_ICONS = { camera: "camera-outline", library: "image-outline", generated: "auto-fix" } as const
