export const CLIP_ASSETS = {};
