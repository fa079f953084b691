import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

const LOOKS = {
  light: { ground: '#EFEFF1', water: '#C5D5E4', park: '#DAE8D6', road: '#FFFFFF', label: '#52525B' },
  dark: { ground: '#1C1C20', water: '#0C1420', park: '#1A261E', road: '#38383F', label: '#A1A1AA' },
};
const TILE_PATH = /^\/chicago\/13\/\d+\/\d+\.mvt$/;

function streetStyle(origin: string, look: typeof LOOKS.light) {
  const layer = (name: string, type: string, paint: object) => ({
    id: name,
    type,
    source: 'streets',
    'source-layer': name,
    paint,
  });
  return {
    version: 8,
    sources: {
      streets: {
        type: 'vector',
        tiles: [`${origin}/chicago/{z}/{x}/{y}.mvt`],
        minzoom: 13,
        maxzoom: 13,
        attribution: '© Mapbox © OpenStreetMap',
      },
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': look.ground } },
      layer('landuse', 'fill', { 'fill-color': look.park }),
      layer('water', 'fill', { 'fill-color': look.water }),
      layer('road', 'line', { 'line-color': look.road, 'line-width': 2 }),
      {
        ...layer('road_label', 'symbol', { 'text-color': look.label }),
        layout: { 'symbol-placement': 'line', 'text-field': ['get', 'name'], 'text-size': 11 },
      },
    ],
  };
}

async function readTile(folder: string, path: string): Promise<Buffer> {
  const tile = TILE_PATH.test(path) ? await readFile(join(folder, path)).catch(() => null) : null;
  if (!tile) return Buffer.alloc(0);
  return tile[0] === 0x1f && tile[1] === 0x8b ? gunzipSync(tile) : tile;
}

/** Map settings that draw real streets, when `TEST_DATA_DIR` has tiles. */
export async function serveStreets(): Promise<{ env: Record<string, string>; stop(): Promise<void> }> {
  const folder = process.env.TEST_DATA_DIR && join(process.env.TEST_DATA_DIR, 'tiles');
  if (!folder || !existsSync(folder)) return { env: {}, stop: async () => {} };

  const origin = (): string => `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const server = createServer(async ({ url = '' }, response) => {
    const look = { '/light.json': LOOKS.light, '/dark.json': LOOKS.dark }[url];
    response.setHeader('access-control-allow-origin', '*');
    response.end(look ? JSON.stringify(streetStyle(origin(), look)) : await readTile(folder, url));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    env: { MAP_STYLE_URL: `${origin()}/light.json`, MAP_DARK_STYLE_URL: `${origin()}/dark.json` },
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
