import {
  Map as LibreMap,
  Marker,
  ScaleControl,
  setWorkerUrl,
  type GeoJSONSource,
  type GeoJSONSourceSpecification,
  type StyleSpecification,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';

import { fills, fonts, type Palette } from '../theme/tokens';
import { plainStyle } from './browserStyle';
import { toPosition, type MapSources } from './features';
import {
  FIT_PADDING,
  GLYPH_SIZE,
  MAX_ZOOM,
  MOVE_MS,
  TOUCH_LAYER,
  clustering,
  glyphName,
  mapLayers,
} from './layers';
import { onGlobe, pressFeature } from './press';
import type { CameraTarget, MapCanvasProps, MapHandle } from './types';

const GLYPH_SCALE = 3;
const GLYPH_PIXELS = GLYPH_SIZE * GLYPH_SCALE;
const GLYPH_FONT = `${GLYPH_PIXELS}px MaterialIcons-Regular`;

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

function drawGlyph(icon: string): ImageData | undefined {
  const pen = new OffscreenCanvas(GLYPH_PIXELS, GLYPH_PIXELS).getContext('2d');
  if (!pen) return undefined;
  pen.font = GLYPH_FONT;
  pen.fillStyle = fills.onFill;
  // The icon font has a ligature for each name.
  pen.fillText(icon.replaceAll('-', '_'), 0, GLYPH_PIXELS);
  return pen.getImageData(0, 0, GLYPH_PIXELS, GLYPH_PIXELS);
}

/** A MapLibre map that keeps the app's layers through changes of style. It throws without WebGL. */
export class BrowserMap implements MapHandle {
  private readonly map: LibreMap;
  private readonly marker = new Marker({ color: fills.primary, draggable: true, scale: 1.2 });
  private colors?: Palette;
  private sources?: MapSources;
  private drawn: Partial<MapSources> = {};
  private styleReady = false;
  private styleIsRemote = false;

  constructor(
    container: HTMLElement,
    private readonly props: () => MapCanvasProps,
  ) {
    const { start, still, label } = props();
    this.map = new LibreMap({
      container,
      ...('bounds' in start
        ? { bounds: start.bounds, fitBoundsOptions: { padding: FIT_PADDING } }
        : { center: toPosition(start.center), zoom: start.zoom }),
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      interactive: !still,
      dragRotate: false,
      locale: { 'Map.Title': label },
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.addControl(new ScaleControl({ maxWidth: 72 }), 'bottom-left');
    this.listen();
    this.settle();
  }

  moveTo(target: CameraTarget): void {
    if ('bounds' in target) this.map.fitBounds(target.bounds, { padding: FIT_PADDING, duration: MOVE_MS });
    else this.map.easeTo({ center: toPosition(target.center), zoom: target.zoom, duration: MOVE_MS });
  }

  setLook(style: StyleSpecification | string, colors: Palette): void {
    this.colors = colors;
    this.styleReady = false;
    this.styleIsRemote = typeof style === 'string';
    this.map.setStyle(style, { diff: false });
  }

  setSources(sources: MapSources): void {
    this.sources = sources;
    if (!this.styleReady) return;
    for (const { icon } of this.props().pins ?? []) {
      const glyph = !this.map.hasImage(glyphName(icon)) && drawGlyph(icon);
      if (glyph) this.map.addImage(glyphName(icon), glyph, { pixelRatio: GLYPH_SCALE });
    }
    for (const id of Object.keys(sources) as (keyof MapSources)[]) {
      if (this.drawn[id] !== sources[id]) void this.map.getSource<GeoJSONSource>(id)?.setData(sources[id]);
    }
    this.drawn = sources;
  }

  setPlacement(lat?: number, lng?: number): void {
    if (lat === undefined || lng === undefined) this.marker.remove();
    else this.marker.setLngLat([lng, lat]).addTo(this.map);
  }

  remove(): void {
    this.styleReady = false;
    this.map.remove();
  }

  private listen(): void {
    const { map, marker, props } = this;
    map.on('style.load', () => this.addLayers());
    map.on('error', () => {
      // Pins still help when the operator's style cannot be fetched.
      if (!this.styleReady && this.styleIsRemote && this.colors)
        this.setLook(plainStyle(this.colors), this.colors);
    });
    map.on('movestart', ({ originalEvent }) => originalEvent && props().onGesture?.());
    map.on('moveend', () => this.settle());
    map.on('click', ({ point, lngLat }) => {
      const [hit] = this.styleReady ? map.queryRenderedFeatures(point, { layers: [TOUCH_LAYER] }) : [];
      if (props().placement) props().placement?.onMove(onGlobe(lngLat));
      else if (hit && !props().still) pressFeature(hit, map.getZoom(), this, props());
    });
    marker.on('dragend', () => props().placement?.onMove(onGlobe(marker.getLngLat())));
  }

  private addLayers(): void {
    const { map, sources, colors } = this;
    if (!sources || !colors) return;
    for (const [id, data] of Object.entries(sources)) {
      const grouping = id === 'pins' && { ...clustering, clusterMaxZoom: MAX_ZOOM };
      map.addSource(id, { type: 'geojson', data, ...grouping } as GeoJSONSourceSpecification);
    }
    for (const layer of mapLayers(colors, fonts.bold)) map.addLayer(layer);
    this.drawn = sources;
    this.styleReady = true;
    this.setSources(sources);
  }

  private settle(): void {
    const { map } = this;
    // A screen under another has no size, and its map no view.
    if (map.getContainer().clientWidth === 0) return;
    const box = map.getBounds();
    this.props().onSettled?.({
      center: onGlobe(map.getCenter()),
      zoom: map.getZoom(),
      bounds: [box.getWest(), box.getSouth(), box.getEast(), box.getNorth()],
    });
  }
}
