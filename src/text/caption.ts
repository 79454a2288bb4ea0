export interface Caption {
  title: string;
  detail: string;
}

/** The detail of every caption at frame 0. */
export const START_PROMPT = 'Press play, or go one step at a time.';
