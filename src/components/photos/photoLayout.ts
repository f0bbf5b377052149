/** The shape of a photo taken with the phone upright. */
export const PHOTO_ASPECT_RATIO = 3 / 4;
