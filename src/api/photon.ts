import axios from 'axios';

import { SECOND_MS } from '../constants/time';
import { roundToDecimals } from '../domain/numbers';
import type { Geocoder } from '../types/geocoder';
import { parsePhotonResponse } from './photonResponse';

const PUBLIC_PHOTON_URL = 'https://photon.komoot.io/api';
const TIMEOUT_MS = 8 * SECOND_MS;
const RESULT_LIMIT = 15;
// About 1 km: enough to rank results without revealing the user's position.
const BIAS_DECIMALS = 2;

interface PhotonOptions {
  /** Defaults to the public server when it is missing or empty. */
  url?: string;
  /** Browsers forbid this header, so the preview leaves it out. */
  userAgent?: string;
  languageTag: string;
}

export function createPhotonGeocoder({ url, userAgent, languageTag }: PhotonOptions): Geocoder {
  const client = axios.create({
    timeout: TIMEOUT_MS,
    withCredentials: false,
    headers: { 'Accept-Language': languageTag, 'User-Agent': userAgent },
  });

  return {
    async searchPlaces({ query, bias, signal }) {
      const biasParams = bias && {
        lat: roundToDecimals(bias.lat, BIAS_DECIMALS),
        lon: roundToDecimals(bias.lng, BIAS_DECIMALS),
      };
      const response = await client.get<unknown>(url || PUBLIC_PHOTON_URL, {
        params: { q: query, limit: RESULT_LIMIT, ...biasParams },
        // Keeps queries and results out of the phone's HTTP cache.
        headers: { 'Cache-Control': 'no-store' },
        signal,
      });
      return parsePhotonResponse(response.data);
    },
  };
}
