const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/

/** Keeps Arabic or Hebrew text from reordering the words and numbers around it. */
export const isolated = (text: string): string => (RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text)
