export const IMAGE_EDGE = 2000
export const THUMBNAIL_EDGE = 400
export const JPEG_QUALITY = 0.9
export const LARGEST_PHOTO_MEGABYTES = 100

export const NOT_A_PHOTO = "This file isn't a photo that can be read. Choose a JPEG, PNG, WebP or HEIC image."
