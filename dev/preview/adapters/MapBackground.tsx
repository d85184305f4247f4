import { useId, type ReactElement } from 'react';

import { PLANT_POSITION } from './location';
import type { MapProjection } from './mapProjection';

/** Invented streets and a river around the demo plant, in meters, in place of map tiles. */
export function MapBackground({ projection }: { projection: MapProjection }): ReactElement {
  const patternId = useId();
  const { left, top } = projection.projectPoint(PLANT_POSITION);
  return (
    <svg className="preview-fill" aria-hidden>
      <pattern id={patternId} width="360" height="300" patternUnits="userSpaceOnUse">
        <rect className="preview-map-park" x="216" y="176" width="134" height="114" rx="8" />
        <path
          className="preview-map-building"
          d="M24 24h76v44H24zM116 24h66v108h-66zM24 84h54v48H24zM222 24h116v40H222zM24 184h158v34H24zM24 234h64v46H24zM104 234h78v46h-78z"
        />
        <circle className="preview-map-tank" cx="248" cy="108" r="25" />
        <circle className="preview-map-tank" cx="312" cy="108" r="25" />
        <path className="preview-map-road" d="M0 5h360M5 0v300" strokeWidth="10" />
        <path className="preview-map-road" d="M0 158h360M202 0v300" strokeWidth="6" />
      </pattern>
      <g transform={`translate(${left} ${top}) scale(${projection.pixelsPerMeter}) rotate(-8)`}>
        <circle r="6000" fill={`url(#${patternId})`} />
        <path
          className="preview-map-river"
          d="M-1400-5800C-300-3000-900-1200-520-400S-560 500-380 1200-1200 3600-600 5950"
        />
      </g>
    </svg>
  );
}
