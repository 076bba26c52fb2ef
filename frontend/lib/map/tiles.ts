import { settings } from "../settings";

/** A tile at this zoom covers several blocks, so tile requests cannot trace a walk. Closer views scale it up. */
export const FINEST_TILE_ZOOM = 16;

/** Without `projection`, Yandex's tiles show ground 21 km to the north. */
export const TILE_URL: string | null = settings.yandexKey
  ? `https://tiles.api-maps.yandex.ru/v1/tiles/?apikey=${encodeURIComponent(settings.yandexKey)}&lang=en_US&l=map&x={x}&y={y}&z={z}&projection=web_mercator`
  : null;
