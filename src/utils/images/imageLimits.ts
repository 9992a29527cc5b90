export const IMAGE_EDGE = 2000
export const THUMBNAIL_EDGE = 400
export const JPEG_QUALITY = 0.9

/** A draft's photo. The bib is cut from it, so it is larger than what is stored. */
export const DRAFT_EDGE = 4096
export const LARGEST_PHOTO_MEGABYTES = 100
/** The largest phone cameras have 200. */
export const LARGEST_PHOTO_MEGAPIXELS = 250
export const MOST_PHOTOS_AT_ONCE = 100
