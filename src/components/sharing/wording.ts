export const CREATING_IMAGE = "Creating image"
export const IMAGE_FAILED = "Couldn't create image"
