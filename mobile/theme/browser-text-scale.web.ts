const usualFontSize = 16;

/** The browser's font size setting, which sizes in pixels would ignore. */
export const browserTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / usualFontSize;
