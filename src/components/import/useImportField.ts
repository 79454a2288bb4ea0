import { useState } from 'react';

import { parseSharedMaze, type SharedMazeResult } from '@game/mazeLink';

interface FieldState {
  text: string;
  /** Null while the field is blank. */
  result: SharedMazeResult | null;
}

function parseField(text: string): FieldState {
  return { text, result: text.trim() === '' ? null : parseSharedMaze(text) };
}

/** Shortens a valid link or message to its code, which fits the field. The result keeps the time. */
function extractCode(text: string): FieldState {
  const { result } = parseField(text);
  return { text: result?.ok ? result.spec.code : text, result };
}

/** The state of the code field. Each new `link` object replaces its text. */
export function useImportField(link: { url: string } | undefined) {
  const [field, setField] = useState(() => extractCode(link?.url ?? ''));
  const [appliedLink, setAppliedLink] = useState(link);
  if (link && link !== appliedLink) {
    setAppliedLink(link);
    setField(extractCode(link.url));
  }

  return {
    ...field,
    changeText: (text: string) => setField(parseField(text)),
    pasteText: (text: string) => setField(extractCode(text)),
  };
}
