// Options for `openAs`.
export const SMALL_IN_SWAHILI = { language: 'sw', viewport: { width: 320, height: 640 } };
export const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };
export const IN_DAR = { geolocation: { latitude: -6.79, longitude: 39.23 } };
