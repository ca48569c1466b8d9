import { blurField, type Field } from './field';

/** The background varies over no less than this many tiles. */
const OPENING_RADIUS = 8;

function averageTiles({ cells, width, height }: Field, tileSize: number): Field {
  const columnCount = Math.ceil(width / tileSize);
  const rowCount = Math.ceil(height / tileSize);
  const means = new Float32Array(columnCount * rowCount);
  for (let tile = 0; tile < means.length; tile++) {
    const left = (tile % columnCount) * tileSize;
    const top = Math.floor(tile / columnCount) * tileSize;
    const right = Math.min(width, left + tileSize);
    const bottom = Math.min(height, top + tileSize);
    let sum = 0;
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) sum += cells[y * width + x];
    }
    means[tile] = sum / ((right - left) * (bottom - top));
  }
  return { cells: means, width: columnCount, height: rowCount };
}

/** The row-wise maximum of `sign` × value within `radius`, transposed so that it can run twice. */
function filterRows({ cells, width, height }: Field, radius: number, sign: 1 | -1): Field {
  const transposed = new Float32Array(cells.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let max = -Infinity;
      const last = y * width + Math.min(width - 1, x + radius);
      for (let index = y * width + Math.max(0, x - radius); index <= last; index++) {
        if (sign * cells[index] > max) max = sign * cells[index];
      }
      transposed[x * height + y] = sign * max;
    }
  }
  return { cells: transposed, width: height, height: width };
}

/** Subtracts uneven light: a morphological opening, which removes what is narrower than 2 × `radius`. */
export function subtractBackground(field: Field, radius: number, maxTileSize: number): Field {
  const tileSize = Math.max(3, Math.round(Math.min(maxTileSize, radius / OPENING_RADIUS)));
  const tileRadius = Math.ceil(radius / tileSize);
  const opened = ([-1, -1, 1, 1] as const).reduce(
    (tiles, sign) => filterRows(tiles, tileRadius, sign),
    averageTiles(field, tileSize),
  );
  const tiles = blurField(opened, 1.5);

  const { width, height } = field;
  const cells = new Float32Array(field.cells.length);
  const toTile = (cell: number, tileCount: number): number =>
    Math.max(0, Math.min(tileCount - 1, (cell + 0.5) / tileSize - 0.5));
  const columns = Float32Array.from({ length: width }, (_, x) => toTile(x, tiles.width));
  const row = new Float32Array(tiles.width + 1);
  for (let y = 0; y < height; y++) {
    const v = toTile(y, tiles.height);
    const [above, below] = [Math.floor(v) * tiles.width, Math.ceil(v) * tiles.width];
    for (let u = 0; u < tiles.width; u++) {
      row[u] = tiles.cells[above + u] + (tiles.cells[below + u] - tiles.cells[above + u]) * (v % 1);
    }
    for (let x = 0, index = y * width; x < width; x++, index++) {
      const u = columns[x] | 0;
      cells[index] = field.cells[index] - row[u] - (row[u + 1] - row[u]) * (columns[x] - u);
    }
  }
  return { cells, width, height };
}
