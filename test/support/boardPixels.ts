import {
  drawOffscreen,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/module/headless';
import { act, screen, within } from '@testing-library/react-native';
import { createElement } from 'react';

import { getBoardPadding } from '@components/board/BoardCard';
import { OPEN } from '@maze';

import { BOARD_WIDTH } from './appDriver';
import { parseWallsPath } from './grids';

const PIXEL_RATIO = 3;

function convertToElement({ type, props: { children: _, ...props }, children }) {
  return createElement(type, props, ...children.map(convertToElement));
}

/** Draws the Skia elements of a board on screen with real Skia, at their current values. */
export async function drawBoard(size, boardIndex = 0) {
  const canvas = screen.getAllByTestId('canvas')[boardIndex];
  const pixelWidth = BOARD_WIDTH * PIXEL_RATIO;
  const transform = [{ scale: PIXEL_RATIO }];
  const element = createElement('skGroup', { transform }, ...canvas.children.map(convertToElement));

  // Skia's reconciler commits only when `act` ends, so awaiting the drawing inside would deadlock.
  let drawing;
  await act(() => {
    drawing = drawOffscreen(makeOffscreenSurface(pixelWidth, pixelWidth), element);
  });
  const pixels = (await drawing).readPixels();

  const padding = screen.getAllByTestId('canvas').length > 1 ? 0 : getBoardPadding(BOARD_WIDTH);
  const convertToPixel = coordinate =>
    Math.floor((padding + ((coordinate + 0.5) * (BOARD_WIDTH - 2 * padding)) / size) * PIXEL_RATIO);

  /** Returns #RRGGBB, or null where nothing opaque is drawn. `offsetX` is in cell units. */
  function getColor(cell, offsetX = 0, offsetY = 0) {
    const x = convertToPixel((cell % size) + offsetX);
    const y = convertToPixel(Math.floor(cell / size) + offsetY);
    const [red, green, blue, alpha] = pixels.subarray(4 * (y * pixelWidth + x));
    return alpha < 255 ? null : `#${Buffer.from([red, green, blue]).toString('hex').toUpperCase()}`;
  }

  const listCells = predicate =>
    Array.from({ length: size * size }, (_, cell) => cell).filter(predicate);

  return {
    pixels: Buffer.from(pixels),
    getColor,
    findCells: (color, offsetX) => listCells(cell => getColor(cell, offsetX) === color),
    /** The open cells, other than start and exit, that are painted outside any marker. */
    findTintedCells: maze =>
      listCells(cell => maze.cells[cell] === OPEN && getColor(cell, 0.38, 0.38) !== null).filter(
        cell => !isEndpoint(size, cell)
      ),
  };
}

export const isEndpoint = (size, cell) => cell === size + 1 || cell === (size - 2) * (size + 1);

/** Returns the maze that the SVG preview on screen draws. */
export function getPreviewedMaze(size) {
  const preview = within(screen.getByLabelText('Preview of the maze'));
  return parseWallsPath(
    size,
    preview.getByTestId('walls', { includeHiddenElements: true }).props.d
  );
}
