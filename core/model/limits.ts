export const LIMITS = {
  captureChars: 100_000,
  captureItems: 500,
  captureHistory: 50,
  receiptChars: 200_000,
  titleChars: 200,
  prepChars: 120,
  sourceTextChars: 2000,
  placeChars: 300,
  notesChars: 4000,
  timeWordsChars: 60,
  linkChars: 2000,
  planNameChars: 60,
  minDurationMin: 5,
  maxDurationMin: 1440,
  maxReminderMin: 40_320,
  uploadBytes: 10_000_000,
  uploadPixels: 50_000_000,
  pdfTextPages: 20,
  pdfScannedPages: 2,
} as const;

export const DEFAULT_DURATION_MIN = 60;
